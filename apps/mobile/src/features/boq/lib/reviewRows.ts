import type { BoqRow } from "@/api/boq";
import type { Product, QuoteItem } from "@/api/types";
import { createCustomItem, createItemFromProduct } from "@/features/quotations/lib/items";
import { MAX_NAME_LENGTH } from "@/features/quotations/lib/limits";
import { formatQuantity } from "@/lib/text";

export interface ReviewRow {
  /** Also the id of the item that the row becomes, so a repeated import adds nothing. */
  id: string;
  /** What was read from the page. Null for a row that the member added. */
  source: Pick<BoqRow, "rawText" | "summary" | "pageIndex"> | null;
  qty: number | null;
  productId: string | null;
  isCustom: boolean;
  isProductDoubtful: boolean;
  isQtyDoubtful: boolean;
}

export type RowStatus = "matched" | "doubtful" | "custom" | "unmatched" | "missingQty";
type FindProduct = (productId: string) => Product | undefined;

export function createReviewRow(id: string, row: BoqRow): ReviewRow {
  const { rawText, summary, pageIndex, qty, isProductDoubtful, isQtyDoubtful } = row;
  return {
    id,
    source: { rawText, summary, pageIndex },
    qty,
    productId: row.matchedProductId,
    isCustom: false,
    isProductDoubtful,
    isQtyDoubtful,
  };
}

export function createAddedRow(id: string, productId: string): ReviewRow {
  const doubts = { isProductDoubtful: false, isQtyDoubtful: false };
  return { id, source: null, qty: 1, productId, isCustom: false, ...doubts };
}

/** `product` is undefined when the row has none, or when it has left the catalog. */
export function getRowStatus(row: ReviewRow, product: Product | undefined): RowStatus {
  if (!product && !row.isCustom) return "unmatched";
  if (row.qty === null) return "missingQty";
  if (row.isProductDoubtful || row.isQtyDoubtful) return "doubtful";
  return row.isCustom ? "custom" : "matched";
}

export function getCustomItemName(row: ReviewRow): string {
  const text = row.source?.summary || "Custom item";
  return text.length > MAX_NAME_LENGTH ? `${text.slice(0, MAX_NAME_LENGTH - 1)}…` : text;
}

export function countStatuses(
  rows: readonly ReviewRow[],
  findProduct: FindProduct,
): Record<RowStatus, number> {
  const counts = { matched: 0, doubtful: 0, custom: 0, unmatched: 0, missingQty: 0 };
  for (const row of rows) {
    counts[getRowStatus(row, row.productId ? findProduct(row.productId) : undefined)] += 1;
  }
  return counts;
}

/** Says which rows an import would leave out. Returns null if there are none. */
export function describeOmissions(counts: Record<RowStatus, number>): string | null {
  const parts = [
    counts.unmatched > 0 && formatQuantity(counts.unmatched, "unmatched row"),
    counts.missingQty > 0 && `${formatQuantity(counts.missingQty, "row")} without a quantity`,
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(" and ")} will be left out` : null;
}

/** Returns one item for each row that has a quantity and a product or is custom, in order. */
export function createItems(rows: readonly ReviewRow[], findProduct: FindProduct): QuoteItem[] {
  return rows.flatMap((row) => {
    const { id, qty, productId } = row;
    if (qty === null) return [];
    if (row.isCustom) return createCustomItem(id, { name: getCustomItemName(row), qty });
    const product = productId ? findProduct(productId) : undefined;
    return product ? createItemFromProduct(id, product, { qty }) : [];
  });
}

/** Returns the numbers, from 1, of the pages on which no row starts. */
export function findPagesWithoutRows(rows: readonly BoqRow[], pageCount: number): number[] {
  const pageIndexes = new Set(rows.map((row) => row.pageIndex));
  return Array.from({ length: pageCount }, (_, index) => index + 1).filter(
    (pageNumber) => !pageIndexes.has(pageNumber - 1),
  );
}
