import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServerEvent } from "@/features/sync/hooks/useServerEvent";
import { useApi } from "@/services";

const STATUS_KEY = ["search", "indexStatus"];
const POLL_INTERVAL_MS = 2000;

export function useSearchIndex() {
  const { search } = useApi();
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    queryKey: STATUS_KEY,
    queryFn: () => search.getIndexStatus(),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.state === "indexing" ? POLL_INTERVAL_MS : false),
  });
  // A catalog change starts indexing on the server.
  useServerEvent("sync", () => void refetch({ cancelRefetch: false }));
  return {
    status: data,
    isError,
    async startReindex(): Promise<void> {
      const status = await search.startReindex();
      await queryClient.cancelQueries({ queryKey: STATUS_KEY });
      queryClient.setQueryData(STATUS_KEY, status);
    },
  };
}
