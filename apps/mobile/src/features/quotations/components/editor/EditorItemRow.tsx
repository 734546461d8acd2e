import { memo } from "react";
import { Pressable } from "react-native";
import { CardSegment } from "@/components/Card";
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

interface EditorItemRowProps {
  itemId: string;
  isFirst: boolean;
  isLast: boolean;
}

export const EditorItemRow = memo(function EditorItemRow({
  itemId,
  isFirst,
  isLast,
}: EditorItemRowProps) {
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
    <CardSegment isFirst={isFirst} isLast={isLast}>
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
            <MoveButtons
              name={name}
              isFirst={isFirst}
              isLast={isLast}
              onMove={(offset) =>
                editItems(quotationId, (items) => moveItem(items, itemId, offset))
              }
            />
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
    </CardSegment>
  );
});
