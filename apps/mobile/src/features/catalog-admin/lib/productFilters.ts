import type { Product } from "@/api/types";
import { getModelIndex, normalizeModelNo } from "@/features/search/lib/modelSearch";

export type ImageFilter = "all" | "noPhoto" | "noRender";

/** Returns every product whose model number, name or brand matches, by model number. */
export function searchProducts(products: readonly Product[], query: string): Product[] {
  const queryWords = query.toLowerCase().split(/[\s\-,()/]+/);
  const key = normalizeModelNo(query);
  return getModelIndex(products)
    .entries.filter(
      (entry) => entry.key.includes(key) || queryWords.every((word) => entry.words.includes(word)),
    )
    .map((entry) => entry.product);
}

export function groupByImageFilter(products: Product[]): Record<ImageFilter, Product[]> {
  return {
    all: products,
    noPhoto: products.filter((product) => product.catalogImageUrls.length === 0),
    noRender: products.filter((product) => product.renderImageUrls.length === 0),
  };
}

const MAX_SUGGESTION_COUNT = 12;

/** Returns the catalog's brands or types that contain `text`, the most used first. */
export function suggestValues(
  products: readonly Product[],
  field: "brand" | "type",
  text: string,
): string[] {
  const counts = new Map<string, number>();
  for (const product of products) {
    counts.set(product[field], (counts.get(product[field]) ?? 0) + 1);
  }
  const typed = text.trim();
  if (typed !== "" && counts.has(typed)) return [];
  return [...counts]
    .filter(([value]) => value !== "" && value.toLowerCase().includes(typed.toLowerCase()))
    .sort((left, right) => right[1] - left[1])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([value]) => value);
}
