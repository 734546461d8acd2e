import type { QuoteItem } from "@/api/types";

/** The current price of each product, by product id. */
export type CatalogPrices = ReadonlyMap<string, number>;

export interface PriceChange {
  item: QuoteItem;
  catalogPrice: number;
  /** True when the member replaced the catalog price with their own. */
  isOverridden: boolean;
}

/** Returns the items whose product has changed price since it was added or last reviewed. */
export function findPriceChanges(
  items: readonly QuoteItem[],
  catalogPrices: CatalogPrices,
): PriceChange[] {
  const changes: PriceChange[] = [];
  for (const item of items) {
    if (item.productId === null || item.catalogPrice === null) continue;
    const catalogPrice = catalogPrices.get(item.productId);
    if (catalogPrice === undefined) continue;
    if (catalogPrice === item.catalogPrice || catalogPrice === item.unitPrice) continue;
    changes.push({ item, catalogPrice, isOverridden: item.unitPrice !== item.catalogPrice });
  }
  return changes;
}

/** Marks all `changes` as reviewed, and sets the unit price of the items in `acceptedItemIds`. */
export function resolvePriceChanges(
  items: readonly QuoteItem[],
  changes: readonly PriceChange[],
  acceptedItemIds: ReadonlySet<string>,
): QuoteItem[] {
  const priceByItemId = new Map(changes.map((change) => [change.item.id, change.catalogPrice]));
  return items.map((item) => {
    const catalogPrice = priceByItemId.get(item.id);
    if (catalogPrice === undefined) return item;
    const unitPrice = acceptedItemIds.has(item.id) ? catalogPrice : item.unitPrice;
    return { ...item, catalogPrice, unitPrice };
  });
}
