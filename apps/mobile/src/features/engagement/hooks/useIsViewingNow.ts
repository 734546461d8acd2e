import { useLiveVisitStore } from "@/features/engagement/stores/liveVisits";

export function useIsViewingNow(quotationId: string): boolean {
  return useLiveVisitStore(({ visits }) =>
    [...visits.values()].some((visit) => visit.quotationId === quotationId),
  );
}
