import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type Control, useController, useFieldArray, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/overlay/toasts";
import { Section } from "@/components/Section";
import { calculateTotals } from "@/features/quotations/lib/totals";
import { formatRupeesShort, parseAmount } from "@/lib/money";
import {
  MAX_EXTRA_SPEC_COUNT,
  type ProductContent,
  type ProductFormInput,
} from "../lib/productForm";
import { GstRateField } from "./GstRateField";
import { ValueSuggestions } from "./ValueSuggestions";

interface FieldsProps {
  control: Control<ProductFormInput, unknown, ProductContent>;
}

const SPEC_ROWS = [
  [
    { name: "wattage", label: "Wattage", suffix: "W", keyboardType: "decimal-pad" },
    { name: "cct", label: "CCT", placeholder: "e.g. 3000K" },
  ],
  [{ name: "dimensions", label: "Dimensions", placeholder: "e.g. Ø110 × H68 mm" }],
  [{ name: "cutOut", label: "Cut-out", placeholder: "e.g. Ø95 mm" }],
  [
    { name: "beamAngle", label: "Beam angle", placeholder: "e.g. 36°" },
    { name: "ipRating", label: "IP rating", placeholder: "e.g. IP44" },
  ],
] as const;

function SuggestedField({
  control,
  name,
  label,
}: FieldsProps & { name: "brand" | "type"; label: string }) {
  const { field } = useController({ control, name });
  return (
    <View className="gap-1">
      <FormField control={control} name={name} label={label} autoCapitalize="words" />
      <ValueSuggestions field={name} text={field.value} onSelect={field.onChange} />
    </View>
  );
}

export function IdentityFields({ control }: FieldsProps) {
  return (
    <Section title="Product">
      <View className="gap-3">
        <FormField
          control={control}
          name="modelNo"
          label="Model number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField control={control} name="name" label="Name" autoCapitalize="words" />
        <SuggestedField control={control} name="brand" label="Brand" />
        <SuggestedField control={control} name="type" label="Type" />
      </View>
    </Section>
  );
}

export function PriceFields({ control }: FieldsProps) {
  const { field: gstRate } = useController({ control, name: "gstRate" });
  const unitPrice = parseAmount(useWatch({ control, name: "price" }));
  const totals =
    unitPrice && Number.isFinite(unitPrice)
      ? calculateTotals([{ qty: 1, unitPrice, discountPct: 0, gstRate: gstRate.value }], 0)
      : null;
  return (
    <Section title="Price">
      <View className="gap-3">
        <FormField
          control={control}
          name="price"
          label="Price before GST"
          prefix="₹"
          keyboardType="decimal-pad"
          hint={totals ? `${formatRupeesShort(totals.grandTotal)} with GST` : undefined}
        />
        <GstRateField value={gstRate.value} onChange={gstRate.onChange} />
        <FormField control={control} name="hsnCode" label="HSN code" keyboardType="number-pad" />
      </View>
    </Section>
  );
}

export function SpecFields({ control }: FieldsProps) {
  return (
    <Section title="Specs">
      <View className="gap-3">
        {SPEC_ROWS.map((row) => (
          <View key={row[0].name} className="flex-row gap-3">
            {row.map((fieldProps) => (
              <FormField
                key={fieldProps.name}
                control={control}
                autoCorrect={false}
                className="flex-1"
                {...fieldProps}
              />
            ))}
          </View>
        ))}
      </View>
    </Section>
  );
}

export function ExtraSpecFields({ control }: FieldsProps) {
  const { fields, append, remove, insert } = useFieldArray({ control, name: "extraSpecs" });
  const specs = useWatch({ control, name: "extraSpecs" });

  function removeSpec(index: number): void {
    const spec = specs[index];
    remove(index);
    if (spec?.label) {
      const restoreSpec = () => insert(index, spec, { shouldFocus: false });
      showToast({
        message: `${spec.label} removed`,
        actions: [{ label: "Undo", onPress: restoreSpec }],
      });
    }
  }

  return (
    <Section title="Extra specs" footnote="Clients see these on links and PDFs.">
      <View className="gap-3">
        {fields.map((field, index) => (
          <View key={field.id} className="flex-row gap-2">
            <FormField
              control={control}
              name={`extraSpecs.${index}.label`}
              label="Spec"
              aria-label={`Spec ${index + 1}`}
              placeholder="e.g. Finish"
              className="flex-[4]"
            />
            <FormField
              control={control}
              name={`extraSpecs.${index}.value`}
              label="Value"
              aria-label={`Value ${index + 1}`}
              className="flex-[5]"
            />
            <View className="-mx-1.5 pt-[27px]">
              <IconButton
                icon={XIcon}
                label={`Remove spec ${index + 1}`}
                variant="plain"
                onPress={() => removeSpec(index)}
              />
            </View>
          </View>
        ))}
        {fields.length < MAX_EXTRA_SPEC_COUNT && (
          <Button
            label="Add a spec"
            variant="secondary"
            size="small"
            icon={PlusIcon}
            onPress={() => append({ label: "", value: "" })}
            className="self-start"
          />
        )}
      </View>
    </Section>
  );
}
