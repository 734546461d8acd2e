import { router } from "expo-router";
import type { Product } from "@/api/types";
import { useBasket } from "@/features/basket/hooks/useBasket";
import { useQuotationActions } from "@/features/quotations/hooks/useQuotationActions";
import { createItemFromProduct } from "@/features/quotations/lib/items";
import { useDevice } from "@/services";

/** Returns a function that moves `products` from the basket into a new draft, and opens it. */
export function useConvertBasket(): (products: readonly Product[]) => Promise<void> {
  const device = useDevice();
  const { createDraft } = useQuotationActions();
  const { clearBasket } = useBasket();

  return async (products) => {
    const items = products.map((product) => createItemFromProduct(device.createUuid(), product));
    const draft = await createDraft({ items });
    device.haptics.playSuccess();
    router.navigate(`/quotation/${draft.id}`);
    await clearBasket({ message: "Moved out of your basket", undoLabel: "Keep there too" });
  };
}
