import type { QuoteItem } from "@/api/types";
import type { QuotationContent } from "./content";

export type MissingPart = "items" | "customer" | "itemsAndCustomer";

/** Returns what `content` lacks before it can be shared or leave the draft state. */
export function findMissingPart(content: QuotationContent): MissingPart | null {
  const hasCustomer = content.customerId !== null;
  if (content.items.length === 0) return hasCustomer ? "items" : "itemsAndCustomer";
  return hasCustomer ? null : "customer";
}

export function listUnpricedItems(items: readonly QuoteItem[]): QuoteItem[] {
  return items.filter((item) => item.unitPrice === 0);
}
