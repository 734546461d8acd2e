import { useMemo } from "react";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useDevice } from "@/services";
import { createQuotationActions, type QuotationActions } from "../lib/quotationActions";

export function useQuotationActions(): QuotationActions {
  const workspace = useWorkspace();
  const { id, quotePrefix } = useCurrentUser();
  const device = useDevice();
  return useMemo(
    () =>
      createQuotationActions({
        workspace,
        user: { id, quotePrefix },
        createUuid: () => device.createUuid(),
      }),
    [workspace, id, quotePrefix, device],
  );
}
