import { memo } from "react";
import { Pressable, View } from "react-native";
import type { Product } from "@/api/types";
import { Text } from "@/components/Text";
import { useProductPressProps } from "@/features/catalog/hooks/useProductPressProps";
import { getClientImageUrls } from "@/features/catalog/lib/specs";
import { MediaImage } from "@/features/media/components/MediaImage";
import { formatRupeesShort } from "@/lib/money";

interface ProductCardProps {
  product: Product;
  /** Text over the image, such as a match score. */
  badge?: string;
  /** Shows the catalog photo instead of the client render. */
  prefersCatalogPhoto?: boolean;
}

export const ProductCard = memo(function ProductCard({
  product,
  badge,
  prefersCatalogPhoto,
}: ProductCardProps) {
  const pressProps = useProductPressProps(product);
  const catalogPhotoUrl = prefersCatalogPhoto ? product.catalogImageUrls[0] : undefined;
  return (
    <Pressable {...pressProps} accessibilityHint={badge} className="grow active:opacity-70">
      <MediaImage
        url={catalogPhotoUrl ?? getClientImageUrls(product)[0]}
        size="thumbnail"
        className="aspect-square w-full rounded-2xl"
      />
      {badge ? (
        <View className="absolute top-2 left-2 rounded-full bg-black/75 px-2.5 py-1">
          <Text variant="footnote" weight="semibold" tone="onPhoto" tabular>
            {badge}
          </Text>
        </View>
      ) : null}
      <Text
        weight="medium"
        numberOfLines={2}
        className="mt-2 grow"
        style={{ fontSize: 14, lineHeight: 19 }}
      >
        {product.name}
      </Text>
      <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="footnote" tone="secondary" numberOfLines={1} className="shrink">
          {product.modelNo}
        </Text>
        <Text weight="bold" tabular style={{ fontSize: 14 }}>
          {formatRupeesShort(product.price)}
        </Text>
      </View>
    </Pressable>
  );
});
