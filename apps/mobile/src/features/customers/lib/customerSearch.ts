import type { Customer } from "@/api/types";
import type { PickedContact } from "@/device/types";
import { formatPhone } from "@/lib/phone";

const PHONE_QUERY_PATTERN = /^[+(]*\d[\d\s()+-]*$/;

function normalizeName(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns the digits of `text` without India's country code or a trunk prefix. */
function getNationalDigits(text: string): string {
  return text
    .replace(/^\s*\+91/, "")
    .replace(/\D/g, "")
    .replace(/^(0+|91(?=\d{10}$))/, "");
}

/** Returns a predicate for customers whose name has every word of `query`, or whose phone has it. */
export function createCustomerMatcher(query: string): (customer: Customer) => boolean {
  const words = normalizeName(query).split(/\s+/).filter(Boolean);
  const digits = PHONE_QUERY_PATTERN.test(query.trim()) ? getNationalDigits(query) : "";
  return (customer) => {
    if (digits !== "" && customer.phone.replace(/\D/g, "").includes(digits)) return true;
    const name = normalizeName(customer.name);
    return words.every((word) => name.includes(word));
  };
}

/** Returns the customers that match the typed `name` or `phone`; all of them if both are blank. */
export function suggestCustomers(
  customers: readonly Customer[],
  name: string,
  phone: string,
): Customer[] {
  const matchers = [name, phone].filter((query) => query.trim() !== "").map(createCustomerMatcher);
  return customers.filter(
    (customer) => matchers.length === 0 || matchers.some((isMatch) => isMatch(customer)),
  );
}

export function sortByRecency(customers: readonly Customer[]): Customer[] {
  return customers
    .map((customer) => ({ customer, time: Date.parse(customer.updatedAt) }))
    .sort((left, right) => right.time - left.time)
    .map(({ customer }) => customer);
}

/** Returns the customer that has the same name and phone number, however they were typed. */
export function findSameCustomer(
  customers: readonly Customer[],
  { name, phone }: Pick<Customer, "name" | "phone">,
): Customer | undefined {
  // Two walk-in customers can share a name.
  if (phone === "") return undefined;
  const normalizedName = normalizeName(name);
  const formattedPhone = formatPhone(phone);
  return customers.find(
    (customer) =>
      normalizeName(customer.name) === normalizedName &&
      formatPhone(customer.phone) === formattedPhone,
  );
}

/** Address books repeat a number once for each account and messaging app that has it. */
export function listDistinctPhones(contact: PickedContact): PickedContact["phones"] {
  const phones = contact.phones.map(({ label, number }) => ({
    label,
    number: formatPhone(number),
  }));
  return phones.filter(
    (phone, index) => phones.findIndex(({ number }) => number === phone.number) === index,
  );
}
