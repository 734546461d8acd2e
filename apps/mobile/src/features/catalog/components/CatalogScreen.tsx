import { useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { CatalogFilters } from "@/features/catalog/components/CatalogFilters";
import { EmptyCatalog } from "@/features/catalog/components/EmptyCatalog";
import { ProductGrid } from "@/features/catalog/components/ProductGrid";
import {
  type CatalogFilter,
  filterProducts,
  sortForBrowsing,
} from "@/features/catalog/lib/filters";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { formatQuantity } from "@/lib/text";

const NO_FILTER: CatalogFilter = { brand: null, type: null };

export function CatalogScreen() {
  const products = useDocuments("products");
  const [filter, setFilter] = useState(NO_FILTER);
  const sortedProducts = useMemo(() => sortForBrowsing(products), [products]);
  const visibleProducts = useMemo(
    () => filterProducts(sortedProducts, filter),
    [sortedProducts, filter],
  );

  if (products.length === 0) {
    return (
      <Screen title="Catalog" isTab>
        <ScreenScrollView>
          <EmptyCatalog />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      title="Catalog"
      isTab
      subtitle={formatQuantity(visibleProducts.length, "light")}
      controls={<CatalogFilters products={products} filter={filter} onChange={setFilter} />}
    >
      {visibleProducts.length > 0 ? (
        // The key returns the list to the top when the filter changes.
        <ProductGrid key={JSON.stringify(filter)} products={visibleProducts} />
      ) : (
        <ScreenScrollView>
          <EmptyState title="No lights here" message="Nothing matches this brand and type now.">
            <Button label="Show all" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
