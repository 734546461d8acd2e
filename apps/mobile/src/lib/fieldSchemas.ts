import { z } from "zod";
import { isValidGstin } from "@/lib/gstin";
import { formatCount } from "@/lib/money";
import { formatPhone, isValidPhone } from "@/lib/phone";

const MAX_NAME_LENGTH = 200;
const MAX_EMAIL_LENGTH = 320;
const MAX_ADDRESS_LENGTH = 1000;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const EMAIL_MESSAGE = "Enter an address such as name@example.com";

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use up to ${formatCount(maxLength)} characters`);
}

export function createNameSchema(emptyMessage: string) {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

/** Blank text becomes null. */
function createOptionalSchema(isValid: (text: string) => boolean, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === "" || isValid(text), message)
    .transform((text) => text || null);
}

function isValidEmail(text: string): boolean {
  return z.email().max(MAX_EMAIL_LENGTH).safeParse(text).success;
}

export const emailSchema = z.string().trim().refine(isValidEmail, EMAIL_MESSAGE);

export const optionalEmailSchema = createOptionalSchema(isValidEmail, EMAIL_MESSAGE);

export const optionalPhoneSchema = createOptionalSchema(
  isValidPhone,
  "Enter a 10-digit number, or start with + and the country code",
).transform((phone) => phone && formatPhone(phone));

export const optionalGstinSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, "").toUpperCase())
  .pipe(createOptionalSchema(isValidGstin, "Check the 15 characters of this GSTIN"));

export const addressSchema = createTextSchema(MAX_ADDRESS_LENGTH);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use up to ${MAX_PASSWORD_LENGTH} characters`);
