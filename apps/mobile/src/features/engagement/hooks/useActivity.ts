import { useLastKnownQuery } from "@/features/engagement/hooks/useLastKnownQuery";
import { ACTIVITY_KEY } from "@/features/engagement/lib/queryKeys";
import { useLocalValue } from "@/features/sync/hooks/useLocalValue";
import { useApi } from "@/services";

/** Finds the activity that happened while the socket was down. */
const REFETCH_INTERVAL_MS = 60_000;

export function useActivity() {
  const api = useApi();
  const [lastReadAt, setLastReadAt] = useLocalValue<string | null>("activity.lastReadAt", null);
  const query = useLastKnownQuery({
    queryKey: ACTIVITY_KEY,
    queryFn: () => api.engagement.listActivity(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return { query, lastReadAt, setLastReadAt };
}
