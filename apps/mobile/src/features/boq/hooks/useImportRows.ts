import { showToast } from "@/components/overlay/toasts";
import { useQuotationActions } from "@/features/quotations/hooks/useQuotationActions";
import { appendItems } from "@/features/quotations/lib/itemEdits";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatQuantity } from "@/lib/text";
import { useApi, useDevice } from "@/services";
import { createItems } from "../lib/reviewRows";
import { useBoqDraft } from "./useBoqDraft";

/** Returns a function that adds the reviewed rows to the quotation and deletes the draft. */
export function useImportRows(quotationId: string, onImported: () => void): () => Promise<void> {
  const api = useApi();
  const { haptics } = useDevice();
  const workspace = useWorkspace();
  const { editItems } = useQuotationActions();
  const { draft, deleteDraft } = useBoqDraft(quotationId);

  return async function importRows(): Promise<void> {
    const newItems = createItems(draft.rows ?? [], (id) => workspace.getDocument("products", id));
    await editItems(quotationId, (items) => {
      // The app may have closed after an earlier import, before it deleted the draft.
      const existingIds = new Set(items.map(({ id }) => id));
      const missingItems = newItems.filter(({ id }) => !existingIds.has(id));
      return appendItems(items, missingItems);
    });
    onImported();
    await deleteDraft();
    // The status on the server is only a record, so an import made offline need not report it.
    if (draft.scanId) api.boq.markImported(draft.scanId).catch(() => undefined);

    const customCount = newItems.filter(({ productId }) => productId === null).length;
    const reminder = customCount
      ? `. Set a price for ${formatQuantity(customCount, "custom item")}.`
      : "";
    haptics.playSuccess();
    showToast({ message: `${formatQuantity(newItems.length, "item")} imported${reminder}` });
  };
}
