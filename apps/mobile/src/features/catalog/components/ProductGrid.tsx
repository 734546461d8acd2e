import type { ReactElement } from "react";
import { View } from "react-native";
import type { Product } from "@/api/types";
import { Skeleton } from "@/components/Skeleton";
import { ScreenList } from "@/components/screen/ScreenList";
import { ProductCard } from "@/features/catalog/components/ProductCard";

const COLUMN_COUNT = 2;
const SKELETON_INDEXES = [0, 1, 2, 3];

function getCellClassName(index: number): string {
  return index % COLUMN_COUNT === 0 ? "pr-1.5 pb-5" : "pl-1.5 pb-5";
}

interface ProductGridProps {
  products: readonly Product[];
  header?: ReactElement;
  getBadge?: (product: Product, index: number) => string | undefined;
  prefersCatalogPhoto?: boolean;
}

/** The scrolling content of a Screen. */
export function ProductGrid({ products, header, getBadge, prefersCatalogPhoto }: ProductGridProps) {
  return (
    <ScreenList
      data={products}
      numColumns={COLUMN_COUNT}
      keyExtractor={(product) => product.id}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <View className={`grow ${getCellClassName(index)}`}>
          <ProductCard
            product={item}
            badge={getBadge?.(item, index)}
            prefersCatalogPhoto={prefersCatalogPhoto}
          />
        </View>
      )}
    />
  );
}

export function ProductGridSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-row flex-wrap">
      {SKELETON_INDEXES.map((index) => (
        <View key={index} className={`w-1/2 gap-2 ${getCellClassName(index)}`}>
          <Skeleton className="aspect-square w-full rounded-2xl" />
          <Skeleton className="h-3.5 w-5/6 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      ))}
    </View>
  );
}
