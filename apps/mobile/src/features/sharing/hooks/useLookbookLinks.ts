import { useInfiniteQuery } from "@tanstack/react-query";
import { useApi } from "@/services";

/** The active look-book and product links of the member `ownerId`, newest first. */
export function useLookbookLinks(ownerId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["lookbookLinks", ownerId],
    queryFn: ({ pageParam }) => api.sharing.listLookbookLinks({ ownerId, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.links),
    refetchOnMount: "always",
  });
}
