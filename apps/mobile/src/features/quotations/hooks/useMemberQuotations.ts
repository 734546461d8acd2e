import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query";
import type { Schemas } from "@/api/types";
import { useApi } from "@/services";

// Opening one of the listed quotations must not download every loaded page again.
const STALE_TIME_MS = 60_000;

function mergePages({ pages }: InfiniteData<Schemas["MemberQuotations"]>) {
  // Offsets shift when the member adds a quotation between two pages, which repeats a row.
  const quotationById = new Map(
    pages.flatMap((page) => page.quotations).map((quotation) => [quotation.id, quotation]),
  );
  const customers = pages.flatMap((page) => page.customers);
  return {
    member: pages[0]?.member,
    quotations: [...quotationById.values()],
    customerById: new Map(customers.map((customer) => [customer.id, customer])),
  };
}

/** Reads another member's quotations from the server, a page at a time. Admins only. */
export function useMemberQuotations(memberId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["members", memberId, "quotations"],
    queryFn: ({ pageParam }) => api.quotations.listMemberQuotations(memberId, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages,
    staleTime: STALE_TIME_MS,
  });
}
