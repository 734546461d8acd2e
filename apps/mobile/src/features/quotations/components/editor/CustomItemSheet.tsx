import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { confirmDiscard } from "@/components/sheet/confirmDiscard";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useDevice } from "@/services";
import { useEditor } from "../../hooks/useEditor";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { type ItemFormInput, type ItemFormOutput, itemFormSchema } from "../../lib/forms";
import { createCustomItem } from "../../lib/items";
import { DEFAULT_GST_RATE } from "../../lib/limits";
import { ItemFields } from "./ItemFields";

const BLANK_ITEM: ItemFormInput = {
  nameSnapshot: "",
  qty: "1",
  unitPrice: "",
  discountPct: "",
  gstRate: DEFAULT_GST_RATE,
  room: "",
  note: "",
};

export function CustomItemSheet() {
  const { quotationId, closeSheet } = useEditor();
  const { appendItems } = useQuotationActions();
  const device = useDevice();
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues: BLANK_ITEM });
  const { isDirty } = form.formState;

  async function addItem({ nameSnapshot: name, ...fields }: ItemFormOutput): Promise<void> {
    await appendItems(quotationId, [createCustomItem(device.createUuid(), { name, ...fields })]);
    device.haptics.playSuccess();
    closeSheet();
  }

  return (
    <ModalSheet
      title="Custom item"
      subtitle="For anything that isn't in the catalog"
      onClose={closeSheet}
      confirmClose={isDirty ? confirmDiscard : undefined}
      footer={<Button label="Add to quotation" onPress={form.handleSubmit(addItem)} />}
    >
      <FormField
        control={form.control}
        name="nameSnapshot"
        label="Item name"
        placeholder="Installation, delivery, driver"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("unitPrice")}
        autoFocus
      />
      <ItemFields form={form} />
    </ModalSheet>
  );
}
