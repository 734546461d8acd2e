import { useCallback } from "react";
import { useLocalValue } from "@/features/sync/hooks/useLocalValue";
import { useDevice } from "@/services";
import { type BoqDraft, deletePageFiles, EMPTY_DRAFT, getDraftKey } from "../lib/draft";

export function useBoqDraft(quotationId: string) {
  const { files } = useDevice();
  const [draft, setDraft] = useLocalValue(getDraftKey(quotationId), EMPTY_DRAFT);

  const updateDraft = useCallback(
    (getChanges: (previous: BoqDraft) => Partial<BoqDraft>): Promise<void> =>
      setDraft((previous) => ({ ...previous, ...getChanges(previous) })),
    [setDraft],
  );

  return {
    draft,
    updateDraft,
    /** Forgets the scan and its review, and keeps the pages. */
    resetScan: (): Promise<void> => updateDraft(({ pagePaths }) => ({ ...EMPTY_DRAFT, pagePaths })),
    async deleteDraft(): Promise<void> {
      await setDraft(undefined);
      await deletePageFiles(files, quotationId);
    },
  };
}
