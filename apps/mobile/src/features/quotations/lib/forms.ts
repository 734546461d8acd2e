import { z } from "zod";
import type { QuoteItem } from "@/api/types";
import { createTextSchema } from "@/lib/fieldSchemas";
import { formatCount, formatRupees, parseAmount } from "@/lib/money";
import {
  GST_RATES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QTY,
  MAX_ROOM_LENGTH,
  MAX_TERMS_LENGTH,
  MAX_UNIT_PRICE,
} from "./limits";

const QTY_MESSAGE = `Enter a whole number from 1 to ${formatCount(MAX_QTY)}`;
const PERCENTAGE_MESSAGE = "Enter 0 to 100, with up to two decimals";

const qtySchema = z
  .string()
  .trim()
  .regex(/^(\d+|\d,\d{3})$/, QTY_MESSAGE)
  .transform(parseAmount)
  .pipe(z.number().min(1, QTY_MESSAGE).max(MAX_QTY, QTY_MESSAGE));

export const unitPriceSchema = z
  .string()
  .transform(parseAmount)
  .pipe(
    z
      .number("Enter an amount such as 1,250 or 1250.50")
      .max(MAX_UNIT_PRICE, `Enter up to ${formatRupees(MAX_UNIT_PRICE)}`),
  );

/** Blank means no discount. */
const percentageSchema = z
  .string()
  .trim()
  .regex(/^(\d{0,3}(\.\d{1,2})?)\s*%?$/, PERCENTAGE_MESSAGE)
  .transform((text) => Number(text.replace("%", "")))
  .pipe(z.number().max(100, PERCENTAGE_MESSAGE));

export const itemFormSchema = z.object({
  nameSnapshot: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter a name for this item"),
  qty: qtySchema,
  unitPrice: unitPriceSchema,
  discountPct: percentageSchema,
  gstRate: z.literal(GST_RATES),
  room: createTextSchema(MAX_ROOM_LENGTH).transform((text) => text || null),
  note: createTextSchema(MAX_NOTE_LENGTH).transform((text) => text || null),
});

export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export const discountFormSchema = z.object({ quoteDiscountPct: percentageSchema });
export const termsFormSchema = z.object({ terms: createTextSchema(MAX_TERMS_LENGTH) });
export const roomFormSchema = z.object({ room: createTextSchema(MAX_ROOM_LENGTH) });

export function formatPercentageInput(percentage: number): string {
  return percentage === 0 ? "" : String(percentage);
}

export function getItemFormInput(item: QuoteItem): ItemFormInput {
  return {
    nameSnapshot: item.nameSnapshot,
    qty: String(item.qty),
    unitPrice: item.unitPrice.toFixed(Number.isInteger(item.unitPrice) ? 0 : 2),
    discountPct: formatPercentageInput(item.discountPct),
    gstRate: item.gstRate,
    room: item.room ?? "",
    note: item.note ?? "",
  };
}
