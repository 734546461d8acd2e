import type { Dashboard, DashboardPeriod } from "@/api/stats";
import {
  type LastKnownQuery,
  useLastKnownQuery,
} from "@/features/engagement/hooks/useLastKnownQuery";
import { useApi } from "@/services";

const REFETCH_INTERVAL_MS = 60_000;

export function useDashboard(period: DashboardPeriod): LastKnownQuery<Dashboard> {
  const api = useApi();
  return useLastKnownQuery({
    queryKey: ["dashboard", period],
    queryFn: () => api.stats.getDashboard(period),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
