import { zodResolver } from "@hookform/resolvers/zod";
import { UserSwitchIcon } from "phosphor-react-native/src/icons/UserSwitch";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Customer } from "@/api/types";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirmDiscard } from "@/components/sheet/confirmDiscard";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { SheetScrollView } from "@/components/sheet/SheetScrollView";
import { usePressAction } from "@/components/usePressAction";
import type { PickedContact } from "@/device/types";
import { formatQuantity } from "@/lib/text";
import { useSaveCustomer } from "../hooks/useSaveCustomer";
import { customerFormSchema, getCustomerFormInput } from "../lib/customerForm";
import { listDistinctPhones } from "../lib/customerSearch";
import { ContactImport } from "./ContactImport";
import { CustomerFormFields } from "./CustomerFormFields";
import { EarlierCustomers } from "./EarlierCustomers";

interface CustomerSheetProps {
  /** The customer to edit. Without one, the sheet chooses or creates a customer. */
  customer: Customer | undefined;
  /** How many other quotations an edit of `customer` also changes. */
  otherQuotationCount: number;
  onSelect: (customer: Customer) => Promise<void>;
  onClose: () => void;
}

export function CustomerSheet({
  customer: initialCustomer,
  otherQuotationCount,
  onSelect,
  onClose,
}: CustomerSheetProps) {
  const [customer, setCustomer] = useState(initialCustomer);
  const [contact, setContact] = useState<PickedContact | null>(null);
  const saveCustomer = useSaveCustomer(customer);
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: getCustomerFormInput(customer),
  });
  const { isDirty } = form.formState;
  const [name, phone] = useWatch({ control: form.control, name: ["name", "phone"] });

  async function selectCustomer(selected: Customer): Promise<void> {
    await onSelect(selected);
    onClose();
  }

  const { handlePress: submit, isPending } = usePressAction(
    form.handleSubmit(async (fields) => selectCustomer(await saveCustomer(fields))),
  );

  function importContact(picked: PickedContact): void {
    setContact(picked);
    const values = {
      ...getCustomerFormInput(undefined),
      name: picked.name,
      phone: listDistinctPhones(picked)[0]?.number ?? "",
      email: picked.emails[0] ?? "",
      sourceContactId: picked.id,
    };
    form.reset(values, { keepDefaultValues: true });
  }

  function startNewCustomer(): void {
    setCustomer(undefined);
    form.reset(getCustomerFormInput(undefined));
  }

  return (
    <ModalSheet
      title={customer ? "Edit customer" : "Customer"}
      layout="full"
      onClose={onClose}
      confirmClose={isDirty ? confirmDiscard : undefined}
      footer={<Button label="Save customer" isBusy={isPending} onPress={() => void submit()} />}
    >
      <SheetScrollView>
        {customer ? (
          <Button
            label="Choose a different customer"
            variant="secondary"
            size="small"
            icon={UserSwitchIcon}
            onPress={startNewCustomer}
          />
        ) : (
          <ContactImport onPick={importContact} />
        )}
        {customer && otherQuotationCount > 0 && (
          <Banner
            message={`Edits here also show on ${formatQuantity(otherQuotationCount, "other quotation")} for this customer.`}
          />
        )}
        <CustomerFormFields key={customer?.id} form={form} contact={contact} onSubmit={submit} />
        {!customer && <EarlierCustomers name={name} phone={phone} onSelect={selectCustomer} />}
      </SheetScrollView>
    </ModalSheet>
  );
}
