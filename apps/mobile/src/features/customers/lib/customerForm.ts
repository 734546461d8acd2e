import { z } from "zod";
import type { Customer } from "@/api/types";
import {
  addressSchema,
  createNameSchema,
  optionalEmailSchema,
  optionalGstinSchema,
  optionalPhoneSchema,
} from "@/lib/fieldSchemas";

export const customerFormSchema = z.object({
  name: createNameSchema("Enter the customer's name"),
  phone: optionalPhoneSchema.transform((phone) => phone ?? ""),
  email: optionalEmailSchema,
  gstin: optionalGstinSchema,
  address: addressSchema.transform((address) => address || null),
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
