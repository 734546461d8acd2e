import { useMemo } from "react";
import type { Customer } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { formatCount } from "@/lib/money";
import { formatPhone } from "@/lib/phone";
import { sortByRecency, suggestCustomers } from "../lib/customerSearch";

const MAX_SUGGESTION_COUNT = 6;

interface EarlierCustomersProps {
  /** The text of the form's fields, which filters the list. */
  name: string;
  phone: string;
  onSelect: (customer: Customer) => Promise<void>;
}

export function EarlierCustomers({ name, phone, onSelect }: EarlierCustomersProps) {
  const customers = useDocuments("customers");
  const sortedCustomers = useMemo(() => sortByRecency(customers), [customers]);
  const matches = suggestCustomers(sortedCustomers, name, phone);
  if (matches.length === 0) return null;

  const hiddenCount = matches.length - MAX_SUGGESTION_COUNT;
  return (
    <Section
      title="Earlier customers"
      footnote={
        hiddenCount > 0 ? `Type a name or phone to search ${formatCount(hiddenCount)} more.` : ""
      }
    >
      <RowGroup>
        {matches.slice(0, MAX_SUGGESTION_COUNT).map((customer) => (
          <Row
            key={customer.id}
            title={customer.name}
            description={formatPhone(customer.phone)}
            leading={<Avatar name={customer.name} size={36} />}
            onPress={() => onSelect(customer)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
