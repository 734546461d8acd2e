import { z } from "zod";
import type { Company } from "@/api/types";
import {
  addressSchema,
  createNameSchema,
  createTextSchema,
  optionalEmailSchema,
  optionalGstinSchema,
  optionalPhoneSchema,
} from "@/lib/fieldSchemas";

const MAX_TERMS_LENGTH = 10_000;
const MAX_VALIDITY_DAYS = 365;

export const companyFormSchema = z.object({
  name: createNameSchema("Enter the name that clients know you by"),
  logoUrl: z.string().nullable(),
  address: addressSchema,
  phone: optionalPhoneSchema,
  email: optionalEmailSchema,
  gstin: optionalGstinSchema,
  // The server holds the list of time zones and reports an unknown one on this field.
  timeZone: z.string().trim().min(1, "Enter a time zone such as Asia/Kolkata"),
  defaultTerms: createTextSchema(MAX_TERMS_LENGTH),
  defaultValidityDays: z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_VALIDITY_DAYS,
      `Enter a whole number from 1 to ${MAX_VALIDITY_DAYS}`,
    )
    .transform(Number),
});

export type CompanyFormInput = z.input<typeof companyFormSchema>;
export type CompanyFormOutput = z.output<typeof companyFormSchema>;

export function getCompanyFormInput(company: Company): CompanyFormInput {
  return {
    ...company,
    phone: company.phone ?? "",
    email: company.email ?? "",
    gstin: company.gstin ?? "",
    defaultValidityDays: String(company.defaultValidityDays),
  };
}
