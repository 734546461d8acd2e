import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Product } from "@/api/types";
import { Text } from "@/components/Text";
import { useProductPressProps } from "@/features/catalog/hooks/useProductPressProps";
import { getClientImageUrls } from "@/features/catalog/lib/specs";
import { MediaImage } from "@/features/media/components/MediaImage";
import { formatRupeesShort } from "@/lib/money";

interface ProductRowProps {
  product: Product;
  /** Replaces the model number, for example to highlight part of it. */
  detail?: ReactNode;
  /** A control beside the pressable area. */
  trailing?: ReactNode;
  /** Replaces opening the spec sheet. */
  onPress?: () => void;
  /** Called before the spec sheet opens. */
  onOpen?: () => void;
}

export function ProductRow({ product, detail, trailing, onPress, onOpen }: ProductRowProps) {
  const pressProps = useProductPressProps(product, onOpen);
  return (
    <View className={`flex-row items-center ${trailing ? "pr-2" : ""}`}>
      <Pressable
        {...pressProps}
        {...(onPress && { onPress })}
        className={`flex-1 flex-row items-center gap-3 p-3 active:opacity-60 ${trailing ? "pr-1" : "pr-4"}`}
      >
        <MediaImage
          url={getClientImageUrls(product)[0]}
          size="thumbnail"
          className="h-16 w-16 rounded-xl"
        />
        <View className="flex-1 gap-0.5">
          <Text weight="medium" numberOfLines={2}>
            {product.name}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="caption" tone="secondary" numberOfLines={1} className="shrink">
              {detail ?? product.modelNo}
            </Text>
            <Text weight="bold" tabular style={{ fontSize: 14 }}>
              {formatRupeesShort(product.price)}
            </Text>
          </View>
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
