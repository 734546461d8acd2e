import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useApi } from "@/services";

/** Shares the quotation on mount. The server returns the same link until it is turned off. */
export function useQuotationLink(quotationId: string) {
  const api = useApi();
  const workspace = useWorkspace();
  const { data, error, mutate } = useMutation({
    async mutationFn(id: string) {
      // The client must never open an older version than the member sees.
      await workspace.flushDocument("quotations", id);
      const link = await api.sharing.shareQuotation(id);
      void workspace.syncNow();
      return link;
    },
  });

  useEffect(() => mutate(quotationId), [mutate, quotationId]);

  return { link: data, error, retry: () => mutate(quotationId) };
}
