import { z } from "zod";
import type { Customer } from "@/api/types";
import { isValidGstin } from "@/lib/gstin";
import { formatPhone, isValidPhone } from "@/lib/phone";

const MAX_NAME_LENGTH = 200;
const MAX_EMAIL_LENGTH = 320;
const MAX_ADDRESS_LENGTH = 1000;

function createOptionalSchema(isValid: (text: string) => boolean, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === "" || isValid(text), message)
    .transform((text) => text || null);
}

export const customerFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter the customer's name")
    .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters`),
  phone: createOptionalSchema(
    isValidPhone,
    "Enter a 10-digit number, or start with + and the country code",
  ).transform((phone) => formatPhone(phone ?? "")),
  email: createOptionalSchema(
    (text) => z.email().max(MAX_EMAIL_LENGTH).safeParse(text).success,
    "Enter an address such as name@example.com",
  ),
  gstin: z
    .string()
    .transform((text) => text.replace(/\s/g, "").toUpperCase())
    .pipe(createOptionalSchema(isValidGstin, "Check the 15 characters of this GSTIN")),
  address: createOptionalSchema(
    (text) => text.length <= MAX_ADDRESS_LENGTH,
    "Use up to 1,000 characters",
  ),
  sourceContactId: z.string().nullable(),
});

export type CustomerFormInput = z.input<typeof customerFormSchema>;
export type CustomerFields = z.output<typeof customerFormSchema>;

export function getCustomerFormInput(customer: Customer | undefined): CustomerFormInput {
  return {
    name: customer?.name ?? "",
    phone: customer?.phone ?? "",
    email: customer?.email ?? "",
    gstin: customer?.gstin ?? "",
    address: customer?.address ?? "",
    sourceContactId: customer?.sourceContactId ?? null,
  };
}
