import { memo } from "react";
import { Pressable } from "react-native";
import type { QuoteItem } from "@/api/types";
import { showErrorToast } from "@/components/overlay/toasts";
import { Stepper } from "@/components/Stepper";
import { useDevice } from "@/services";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { moveItem, stepItemQty, updateItem } from "../../lib/itemEdits";
import { ItemSummary } from "../ItemSummary";
import { ItemThumbnail } from "../ItemThumbnail";
import { MoveButtons } from "./MoveButtons";

function ItemMoveButtons({ item }: { item: QuoteItem }) {
  const { quotationId } = useEditor();
  const { editItems } = useQuotationActions();
  const items = useEditedContent(quotationId, (content) => content.items);
  const roomItems = items.filter(({ room }) => room === item.room);
  return (
    <MoveButtons
      name={item.nameSnapshot}
      isFirst={roomItems[0]?.id === item.id}
      isLast={roomItems.at(-1)?.id === item.id}
      onMove={(offset) => editItems(quotationId, (current) => moveItem(current, item.id, offset))}
    />
  );
}

export const EditorItemRow = memo(function EditorItemRow({ itemId }: { itemId: string }) {
  const { quotationId, isReordering, setIsReordering, openSheet } = useEditor();
  const { editItems } = useQuotationActions();
  const { haptics } = useDevice();
  const item = useEditedContent(quotationId, ({ items }) => items.find(({ id }) => id === itemId));
  if (!item) return null;

  function setQty(qty: number): void {
    editItems(quotationId, (items) => updateItem(items, itemId, { qty })).catch(showErrorToast);
  }

  function stepQty(increment: number): void {
    editItems(quotationId, (items) => stepItemQty(items, itemId, increment)).catch(showErrorToast);
  }

  function startReordering(): void {
    haptics.playSelection();
    setIsReordering(true);
  }

  const name = item.nameSnapshot;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Edit ${name}`}
        onPress={() => openSheet({ kind: "item", itemId })}
        onLongPress={startReordering}
        className="absolute inset-0 active:bg-gray-2"
      />
      <ItemSummary
        item={item}
        thumbnail={
          <ItemThumbnail productId={item.productId} name={name} imageUrl={item.imageUrls[0]} />
        }
        trailing={
          isReordering ? (
            <ItemMoveButtons item={item} />
          ) : (
            // The key clears half-typed text when the list recycles this row for another item.
            <Stepper
              key={itemId}
              label={`quantity of ${name}`}
              value={item.qty}
              onChange={setQty}
              onStep={stepQty}
            />
          )
        }
      />
    </>
  );
});
