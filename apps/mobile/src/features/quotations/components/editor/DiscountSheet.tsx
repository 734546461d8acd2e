import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useLiveForm } from "../../hooks/useLiveForm";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { discountFormSchema, formatPercentageInput } from "../../lib/forms";
import { DiscountChips } from "./DiscountChips";
import { EditorTotals } from "./EditorTotals";

export function DiscountSheet() {
  const { quotationId, closeSheet } = useEditor();
  const { editContent } = useQuotationActions();
  const discountPct = useEditedContent(quotationId, (content) => content.quoteDiscountPct);
  const { form, confirmClose } = useLiveForm(
    discountFormSchema,
    { quoteDiscountPct: formatPercentageInput(discountPct) },
    (changes) => editContent(quotationId, (content) => ({ ...content, ...changes })),
  );
  const text = useWatch({ control: form.control, name: "quoteDiscountPct" });
  return (
    <ModalSheet
      title="Quote discount"
      subtitle="Applies after item discounts and before GST"
      onClose={closeSheet}
      confirmClose={confirmClose}
      footer={<Button label="Done" onPress={form.handleSubmit(closeSheet)} />}
    >
      <View className="gap-2">
        <FormField
          control={form.control}
          name="quoteDiscountPct"
          label="Discount"
          suffix="%"
          placeholder="0"
          inputMode="decimal"
          selectTextOnFocus
        />
        <DiscountChips
          value={text}
          onChange={(value) => form.setValue("quoteDiscountPct", value, { shouldValidate: true })}
        />
      </View>
      <EditorTotals />
    </ModalSheet>
  );
}
