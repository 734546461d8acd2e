import type { Product } from "@/api/types";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import type { CatalogPrices } from "../lib/catalogPrices";

// Built once for each version of the catalog, not each time that an editor opens.
const pricesByCatalog = new WeakMap<readonly Product[], CatalogPrices>();

/** The editor checks every item's price after each edit, which needs a constant-time lookup. */
export function useCatalogPrices(): CatalogPrices {
  const products = useDocuments("products");
  const prices =
    pricesByCatalog.get(products) ?? new Map(products.map(({ id, price }) => [id, price]));
  pricesByCatalog.set(products, prices);
  return prices;
}
