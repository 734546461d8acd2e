import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useApi, useDevice } from "@/services";
import { createReviewRow, findPagesWithoutRows } from "../lib/reviewRows";
import { useBoqDraft } from "./useBoqDraft";

const POLL_INTERVAL_MS = 2000;

/** Polls the scan until it fails, or until its rows are stored in the draft. */
export function useScanResult(quotationId: string, scanId: string) {
  const api = useApi();
  const device = useDevice();
  const queryClient = useQueryClient();
  const { updateDraft } = useBoqDraft(quotationId);
  const queryKey = ["boq", "scan", scanId];

  const { data, error, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const scan = await api.boq.getScan(scanId);
      if (scan.status === "review" || scan.status === "imported") {
        await updateDraft((draft) =>
          draft.scanId === scanId && !draft.rows
            ? {
                rows: scan.rows.map((row) => createReviewRow(device.createUuid(), row)),
                unreadPageNumbers: findPagesWithoutRows(scan.rows, scan.pageUrls.length),
              }
            : {},
        );
        device.haptics.playSuccess();
      }
      return scan;
    },
    retry: false,
    refetchInterval: ({ state }) => (state.data?.status === "failed" ? false : POLL_INTERVAL_MS),
  });

  async function retryScan(): Promise<void> {
    queryClient.setQueryData(queryKey, await api.boq.retryScan(scanId));
  }

  return { scan: data, error, refetch, retryScan };
}
