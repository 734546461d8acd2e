import { useState } from "react";
import { Controller, type UseFormReturn, useWatch } from "react-hook-form";
import { View } from "react-native";
import { FormField } from "@/components/FormField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { useEditor } from "../../hooks/useEditor";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { useLastRoom } from "../../hooks/useLastRoom";
import type { ItemFormInput, ItemFormOutput } from "../../lib/forms";
import { GST_RATES } from "../../lib/limits";
import { RoomPicker } from "../RoomPicker";
import { DiscountChips } from "./DiscountChips";

const GST_OPTIONS = GST_RATES.map((rate) => ({ value: rate, label: `${rate}%` }));

function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="caption" weight="medium" tone="secondary">
      {children}
    </Text>
  );
}

interface ItemFieldsProps {
  form: UseFormReturn<ItemFormInput, unknown, ItemFormOutput>;
  priceHint?: string;
}

/** The fields that catalog items and custom items have in common. */
export function ItemFields({ form, priceHint }: ItemFieldsProps) {
  const { control } = form;
  const { quotationId } = useEditor();
  const { getRooms } = useLastRoom();
  // Read once, because a room name is stored as it is typed.
  const [rooms] = useState(() => getRooms(quotationId));
  const isNarrow = useIsNarrow();
  const discountPct = useWatch({ control, name: "discountPct" });
  return (
    <>
      <View className="gap-2">
        <View className={`flex-row gap-2 ${isNarrow ? "flex-wrap" : ""}`}>
          <FormField
            control={control}
            name="qty"
            label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
            className="flex-[3]"
          />
          <FormField
            control={control}
            name="unitPrice"
            label="Unit price"
            prefix="₹"
            hint={priceHint}
            inputMode="decimal"
            selectTextOnFocus
            className="flex-[5]"
          />
          <FormField
            control={control}
            name="discountPct"
            label="Discount"
            suffix="%"
            placeholder="0"
            inputMode="decimal"
            selectTextOnFocus
            className={isNarrow ? "w-full" : "flex-[3.6]"}
          />
        </View>
        <DiscountChips
          value={discountPct}
          onChange={(text) =>
            form.setValue("discountPct", text, { shouldValidate: true, shouldDirty: true })
          }
        />
      </View>
      <View className="gap-1.5">
        <FieldLabel>GST</FieldLabel>
        <Controller
          control={control}
          name="gstRate"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl label="GST" options={GST_OPTIONS} value={value} onChange={onChange} />
          )}
        />
      </View>
      <View className="gap-0.5">
        <FieldLabel>Room</FieldLabel>
        <Controller
          control={control}
          name="room"
          render={({ field: { value, onChange } }) => (
            <RoomPicker rooms={rooms} value={value} onChange={onChange} />
          )}
        />
      </View>
      <FormField
        control={control}
        name="note"
        label="Note for the client"
        placeholder="Finish, position or lead time"
        multiline
      />
    </>
  );
}
