import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/services";

export function useEarlierVersions(quotationId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ["quotations", quotationId, "versions"],
    queryFn: () => api.quotations.listVersions(quotationId),
    staleTime: 0,
  });
}
