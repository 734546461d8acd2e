import type { Product } from "@/api/types";

export interface CatalogFilter {
  brand: string | null;
  type: string | null;
}

export interface Facet {
  value: string;
  productCount: number;
}

export function filterProducts(products: readonly Product[], filter: CatalogFilter): Product[] {
  return products.filter(
    ({ brand, type }) =>
      (filter.brand === null || brand === filter.brand) &&
      (filter.type === null || type === filter.type),
  );
}

/** Returns the non-empty values of `field`, the most common first. */
export function countFacets(products: readonly Product[], field: "brand" | "type"): Facet[] {
  const counts = new Map<string, number>();
  for (const { [field]: value } of products) {
    if (value) {
      counts.set(value, (counts.get(value) ?? 0) + 1);
    }
  }
  return Array.from(counts, ([value, productCount]) => ({ value, productCount })).sort(
    (a, b) => b.productCount - a.productCount || a.value.localeCompare(b.value),
  );
}

/** Sorts by name, with the products that have no picture last. */
export function sortForBrowsing(products: readonly Product[]): Product[] {
  // Plain comparison of precomputed keys: on Hermes each localeCompare calls into the system.
  return products
    .map((product) => {
      const hasImage = product.renderImageUrls.length + product.catalogImageUrls.length > 0;
      const name = product.name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, "0"));
      return { product, key: `${hasImage ? 0 : 1}${name} ${product.modelNo}` };
    })
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ product }) => product);
}
