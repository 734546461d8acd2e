import { useRef } from "react";
import { getErrorMessage, isConnectionError } from "@/api/errors";
import { showToast } from "@/components/overlay/toasts";
import { createLookbookMessage } from "@/features/sharing/lib/messages";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useApi, useDevice } from "@/services";

/** Shares a price-free link through the system share sheet. One product gives a product page. */
export function useShareLookbook() {
  const api = useApi();
  const device = useDevice();
  const workspace = useWorkspace();
  const isSharingRef = useRef(false);

  /** Never rejects: a failure is shown as a toast. */
  async function shareLookbook(productIds: readonly string[]): Promise<void> {
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    try {
      const { url } = await api.sharing.shareLookbook(productIds);
      const productNames = productIds.flatMap(
        (productId) => workspace.getDocument("products", productId)?.name ?? [],
      );
      const companyName = workspace.getCompany()?.name;
      await device.sharing.shareText(createLookbookMessage({ productNames, companyName, url }));
    } catch (error) {
      showToast(
        isConnectionError(error)
          ? {
              message: "Needs connection",
              tone: "error",
              actions: [{ label: "Retry", onPress: () => shareLookbook(productIds) }],
            }
          : { message: getErrorMessage(error), tone: "error" },
      );
    } finally {
      isSharingRef.current = false;
    }
  }

  return { shareLookbook };
}
