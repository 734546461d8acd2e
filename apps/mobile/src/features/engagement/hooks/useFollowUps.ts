import { useMemo } from "react";
import { useLastKnownQuery } from "@/features/engagement/hooks/useLastKnownQuery";
import {
  type CompletionTimes,
  isOpenQuotation,
  listPendingFollowUps,
} from "@/features/engagement/lib/followUps";
import { FOLLOW_UPS_KEY } from "@/features/engagement/lib/queryKeys";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useLocalValue } from "@/features/sync/hooks/useLocalValue";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useApi } from "@/services";

/** Some follow-ups, such as "expires tomorrow", arise without any event. */
const REFETCH_INTERVAL_MS = 5 * 60_000;
const NO_COMPLETIONS: CompletionTimes = {};

export function useFollowUps() {
  const api = useApi();
  const workspace = useWorkspace();
  const quotations = useDocuments("quotations");
  const [completionTimes, setCompletionTimes] = useLocalValue(
    "followUps.completionTimes",
    NO_COMPLETIONS,
  );
  const openQuotations = useMemo(() => quotations.filter(isOpenQuotation), [quotations]);
  const openIds = useMemo(() => new Set(openQuotations.map(({ id }) => id)), [openQuotations]);
  const { data = [] } = useLastKnownQuery({
    queryKey: FOLLOW_UPS_KEY,
    queryFn: () => api.engagement.listFollowUps(),
    refetchInterval: REFETCH_INTERVAL_MS,
    revision: openQuotations.reduce((latest, { revision }) => Math.max(latest, revision), 0),
    enabled: openQuotations.length > 0,
  });

  function setCompleted(quotationId: string, isCompleted: boolean): Promise<void> {
    return setCompletionTimes((previous) => {
      const others = Object.fromEntries(
        Object.entries(previous).filter(([id]) => id !== quotationId && openIds.has(id)),
      );
      return isCompleted ? { ...others, [quotationId]: workspace.createTimestamp() } : others;
    });
  }

  return { followUps: listPendingFollowUps(data, openIds, completionTimes), setCompleted };
}
