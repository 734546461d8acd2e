import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useApi, useDevice } from "@/services";
import { getPageFile } from "../lib/draft";
import { useBoqDraft } from "./useBoqDraft";

/** The upload outlives the screen: the draft gets its scan id even after the member has left. */
export function usePageUpload(quotationId: string) {
  const api = useApi();
  const { files } = useDevice();
  const { draft, updateDraft } = useBoqDraft(quotationId);
  const [progress, setProgress] = useState(0);
  const mutationKey = ["boq", "upload", quotationId];
  const { mutateAsync, error } = useMutation({
    mutationKey,
    async mutationFn() {
      setProgress(0);
      const pages = draft.pagePaths.map((path) => getPageFile(files, path));
      const { id } = await api.boq.createScan(pages, { onProgress: setProgress });
      await updateDraft(() => ({ scanId: id }));
    },
  });
  return {
    isUploading: useIsMutating({ mutationKey }) > 0,
    progress,
    error,
    /** Never rejects: a failure is reported through `error`. */
    uploadPages: (): Promise<void> => mutateAsync().catch(() => undefined),
  };
}

export type PageUpload = ReturnType<typeof usePageUpload>;
