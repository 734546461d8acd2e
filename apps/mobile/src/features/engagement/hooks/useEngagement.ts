import type { Engagement } from "@/api/engagement";
import {
  type LastKnownQuery,
  useLastKnownQuery,
} from "@/features/engagement/hooks/useLastKnownQuery";
import { getEngagementKey } from "@/features/engagement/lib/queryKeys";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useApi } from "@/services";

/** Keeps the panel current when the socket is down. */
const REFETCH_INTERVAL_MS = 15_000;

export function useEngagement(quotationId: string): LastKnownQuery<Engagement> {
  const api = useApi();
  const quotation = useDocument("quotations", quotationId);
  return useLastKnownQuery({
    queryKey: getEngagementKey(quotationId),
    queryFn: () => api.engagement.getEngagement(quotationId),
    refetchInterval: REFETCH_INTERVAL_MS,
    revision: quotation?.revision,
  });
}
