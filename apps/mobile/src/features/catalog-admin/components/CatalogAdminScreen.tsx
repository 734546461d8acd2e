import { router } from "expo-router";
import { FileArrowUpIcon } from "phosphor-react-native/src/icons/FileArrowUp";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import type { Product } from "@/api/types";
import { Button } from "@/components/Button";
import { CardSegment, RowGroup } from "@/components/Card";
import { Chip, ChipRow } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { Row } from "@/components/Row";
import { SearchField } from "@/components/SearchField";
import { SkeletonRows } from "@/components/Skeleton";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { Text } from "@/components/Text";
import { ProductRow } from "@/features/catalog/components/ProductRow";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { formatCount } from "@/lib/money";
import { formatQuantity } from "@/lib/text";
import { groupByImageFilter, type ImageFilter, searchProducts } from "../lib/productFilters";
import { SearchIndexRow } from "./SearchIndexRow";

const FILTERS: readonly { filter: ImageFilter; label: string }[] = [
  { filter: "all", label: "All" },
  { filter: "noPhoto", label: "No photo" },
  { filter: "noRender", label: "No render" },
];

function ProductDetail({ product }: { product: Product }) {
  const hasPhoto = product.catalogImageUrls.length > 0;
  if (hasPhoto && product.renderImageUrls.length > 0) return product.modelNo;
  return (
    <>
      {product.modelNo} ·{" "}
      <Text variant="caption" weight="medium" tone={hasPhoto ? "accent" : "error"}>
        {hasPhoto ? "No render" : "No photo"}
      </Text>
    </>
  );
}

function EmptyList({ query, filter }: { query: string; filter: ImageFilter }) {
  const { firstSync } = useSyncStatus();
  const isCatalogEmpty = useDocuments("products").length === 0;
  if (isCatalogEmpty) {
    return firstSync ? (
      <SkeletonRows />
    ) : (
      <EmptyState
        title="No products yet"
        message="Import a supplier's price list, or add your first product."
      />
    );
  }
  if (query.trim() !== "") {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No matching product"
        message="Check the spelling, or try part of the model number."
      />
    );
  }
  const missingImage = filter === "noPhoto" ? "catalog photo" : "client render";
  return <EmptyState title="All done" message={`Every product has a ${missingImage}.`} />;
}

function CatalogTools() {
  return (
    <View className="pb-5">
      <RowGroup>
        <Row
          icon={FileArrowUpIcon}
          title="Import a price list"
          description="Excel or CSV"
          hasChevron
          onPress={() => router.navigate("/admin/catalog/import")}
        />
        <SearchIndexRow />
      </RowGroup>
    </View>
  );
}

export function CatalogAdminScreen() {
  const products = useDocuments("products");
  const [typedQuery, setTypedQuery] = useState("");
  const [filter, setFilter] = useState<ImageFilter>("all");
  const query = useDeferredValue(typedQuery);
  const productsByFilter = useMemo(
    () => groupByImageFilter(searchProducts(products, query)),
    [products, query],
  );
  const listedProducts = productsByFilter[filter];

  return (
    <Screen
      title="Catalog admin"
      subtitle={formatQuantity(products.length, "product")}
      controls={
        <>
          <SearchField label="Search products" value={typedQuery} onChangeText={setTypedQuery} />
          <ChipRow>
            {FILTERS.map((option) => (
              <Chip
                key={option.filter}
                label={`${option.label} · ${formatCount(productsByFilter[option.filter].length)}`}
                isSelected={option.filter === filter}
                onPress={() => setFilter(option.filter)}
              />
            ))}
          </ChipRow>
        </>
      }
      floatingAction={
        <Button
          label="New product"
          icon={PlusIcon}
          isFloating
          onPress={() => router.navigate("/admin/catalog/new")}
        />
      }
    >
      <ScreenList
        // A new search or filter starts at the top.
        key={`${filter}:${query}`}
        data={listedProducts}
        keyExtractor={(product) => product.id}
        ListHeaderComponent={query === "" && filter === "all" ? <CatalogTools /> : null}
        ListEmptyComponent={<EmptyList query={query} filter={filter} />}
        renderItem={({ item: product, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === listedProducts.length - 1}>
            <ProductRow
              product={product}
              detail={<ProductDetail product={product} />}
              onPress={() => router.navigate(`/admin/catalog/${product.id}`)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
