import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { FormField } from "@/components/FormField";
import { RadioRow } from "@/components/RadioRow";
import { Section } from "@/components/Section";
import type { PickedContact } from "@/device/types";
import type { CustomerFields, CustomerFormInput } from "../lib/customerForm";
import { listDistinctPhones } from "../lib/customerSearch";

interface CustomerFormFieldsProps {
  form: UseFormReturn<CustomerFormInput, unknown, CustomerFields>;
  /** The contact that filled the form, if any. */
  contact: PickedContact | null;
  onSubmit: () => void;
}

export function CustomerFormFields({ form, contact, onSubmit }: CustomerFormFieldsProps) {
  const { control } = form;
  const [phone, ...details] = useWatch({ control, name: ["phone", "email", "gstin", "address"] });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && details.some(Boolean)) setIsExpanded(true);
  const contactPhones = contact ? listDistinctPhones(contact) : [];

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Person, firm or project"
        hint={contact ? "The client will see this name. Check it before you save." : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      {contactPhones.length > 1 && (
        <Section title="Which number?">
          <RowGroup>
            {contactPhones.map(({ label, number }) => (
              <RadioRow
                key={number}
                title={number}
                description={label ?? undefined}
                isSelected={number === phone}
                onSelect={() => form.setValue("phone", number, { shouldValidate: true })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <FormField
        control={control}
        name="phone"
        label="Phone"
        placeholder="For WhatsApp and calls"
        inputMode="tel"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      {isExpanded ? (
        <>
          <FormField
            control={control}
            name="email"
            label="Email (optional)"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="gstin"
            label="GSTIN (optional)"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormField control={control} name="address" label="Address (optional)" multiline />
        </>
      ) : (
        <Button
          label="Email, GSTIN or address"
          variant="text"
          size="small"
          icon={PlusIcon}
          className="-my-2 -ml-3 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
