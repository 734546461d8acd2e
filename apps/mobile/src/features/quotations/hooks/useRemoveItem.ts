import type { QuoteItem } from "@/api/types";
import { showToast } from "@/components/overlay/toasts";
import { removeItem, restoreItem } from "../lib/itemEdits";
import { useQuotationActions } from "./useQuotationActions";

/** Returns a function that removes an item and offers Undo. */
export function useRemoveItem(quotationId: string): (item: QuoteItem) => Promise<void> {
  const { editItems } = useQuotationActions();
  return async (item) => {
    let previousItems: readonly QuoteItem[] = [];
    await editItems(quotationId, (items) => {
      previousItems = items;
      return removeItem(items, item.id);
    });
    const undo = () =>
      editItems(quotationId, (items) => restoreItem(items, previousItems, item.id));
    showToast({
      message: `Removed ${item.nameSnapshot}`,
      actions: [{ label: "Undo", onPress: undo }],
    });
  };
}
