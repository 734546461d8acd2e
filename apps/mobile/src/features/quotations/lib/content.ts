import type { Quotation } from "@/api/types";
import { calculateTotals } from "./totals";

/** The fields of a quotation that the member edits. */
export type QuotationContent = Pick<
  Quotation,
  "customerId" | "items" | "quoteDiscountPct" | "terms" | "validUntil"
>;

/** Returns the edited content, or `content` itself when nothing changes. */
export type ContentEdit = (content: QuotationContent) => QuotationContent;

export function getContent(source: QuotationContent): QuotationContent {
  const { customerId, items, quoteDiscountPct, terms, validUntil } = source;
  return { customerId, items, quoteDiscountPct, terms, validUntil };
}

/** Returns `quotation` with `content` and the totals of that content. */
export function applyContent(quotation: Quotation, content: QuotationContent): Quotation {
  const { gstRows: _gstRows, ...totals } = calculateTotals(content.items, content.quoteDiscountPct);
  return { ...quotation, ...getContent(content), ...totals };
}

export function isSameContent(left: QuotationContent, right: QuotationContent): boolean {
  return (
    left.customerId === right.customerId &&
    left.quoteDiscountPct === right.quoteDiscountPct &&
    left.terms === right.terms &&
    left.validUntil === right.validUntil &&
    left.items.length === right.items.length &&
    left.items.every(
      (item, index) =>
        item === right.items[index] || JSON.stringify(item) === JSON.stringify(right.items[index]),
    )
  );
}
