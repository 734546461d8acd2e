import { View } from "react-native";
import type { QuoteItem } from "@/api/types";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { formatRupeesShort } from "@/lib/money";
import { joinDetails } from "@/lib/text";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useLiveForm } from "../../hooks/useLiveForm";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { useRemoveItem } from "../../hooks/useRemoveItem";
import { getItemFormInput, itemFormSchema } from "../../lib/forms";
import { moveItemToRoom, updateItem } from "../../lib/itemEdits";
import { calculateLineTotal } from "../../lib/totals";
import { ItemFields } from "./ItemFields";

function ItemForm({ item }: { item: QuoteItem }) {
  const { quotationId, closeSheet } = useEditor();
  const { editItems } = useQuotationActions();
  const removeItem = useRemoveItem(quotationId);
  const { form, confirmClose } = useLiveForm(itemFormSchema, getItemFormInput(item), (changes) =>
    editItems(quotationId, (items) =>
      changes.room === undefined
        ? updateItem(items, item.id, changes)
        : moveItemToRoom(items, item.id, changes.room),
    ),
  );

  function removeAndClose(): Promise<void> {
    closeSheet();
    return removeItem(item);
  }

  const isCustom = item.productId === null;
  const catalogPrice = item.catalogPrice === item.unitPrice ? null : item.catalogPrice;
  return (
    <ModalSheet
      title={isCustom ? "Custom item" : item.nameSnapshot}
      subtitle={joinDetails([item.brand, item.modelNoSnapshot])}
      onClose={closeSheet}
      confirmClose={confirmClose}
      footer={
        <View className="flex-row gap-2">
          <Button label="Remove" variant="destructive" onPress={removeAndClose} />
          <Button
            label={`Done · ${formatRupeesShort(calculateLineTotal(item))}`}
            className="flex-1"
            onPress={form.handleSubmit(closeSheet)}
          />
        </View>
      }
    >
      {isCustom && <FormField control={form.control} name="nameSnapshot" label="Item name" />}
      <ItemFields
        form={form}
        priceHint={catalogPrice === null ? undefined : `Catalog ${formatRupeesShort(catalogPrice)}`}
      />
    </ModalSheet>
  );
}

export function ItemSheet({ itemId }: { itemId: string }) {
  const { quotationId } = useEditor();
  const item = useEditedContent(quotationId, ({ items }) => items.find(({ id }) => id === itemId));
  return item ? <ItemForm item={item} /> : null;
}
