import type { Product } from "@/api/types";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useDevice } from "@/services";
import { addItem, undoAddItem } from "../lib/itemEdits";
import { createItemFromProduct } from "../lib/items";
import { useLastRoom } from "./useLastRoom";
import { useQuotationActions } from "./useQuotationActions";

interface AddRequest {
  /** Null starts a new draft. */
  quotationId: string | null;
  product: Product;
  qty: number;
  /** Empty for no room. */
  room: string;
}

interface AddResult {
  quotationId: string;
  undo: () => Promise<void>;
}

export function useAddProduct(): (request: AddRequest) => Promise<AddResult> {
  const { createDraft, deleteDraft, editItems } = useQuotationActions();
  const { setLastRoom } = useLastRoom();
  const workspace = useWorkspace();
  const device = useDevice();

  return async ({ quotationId: targetId, product, qty, room }) => {
    const item = createItemFromProduct(device.createUuid(), product, { qty, room });
    const quotationId = targetId ?? (await createDraft({ items: [item] })).id;
    if (targetId !== null) await editItems(targetId, (items) => addItem(items, item));
    setLastRoom(quotationId, room);
    device.haptics.playSuccess();

    async function undo(): Promise<void> {
      await editItems(quotationId, (items) => undoAddItem(items, item));
      const quotation = workspace.getDocument("quotations", quotationId);
      const isBlank = quotation?.items.length === 0 && quotation.customerId === null;
      if (targetId === null && isBlank) await deleteDraft(quotationId);
    }
    return { quotationId, undo };
  };
}
