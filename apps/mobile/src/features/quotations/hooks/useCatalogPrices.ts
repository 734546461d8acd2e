import { useMemo } from "react";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import type { CatalogPrices } from "../lib/catalogPrices";

/** The editor checks every item's price after each edit, which needs a constant-time lookup. */
export function useCatalogPrices(): CatalogPrices {
  const products = useDocuments("products");
  return useMemo(() => new Map(products.map(({ id, price }) => [id, price])), [products]);
}
