import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { Text } from "@/components/Text";
import { MediaImage } from "@/features/media/components/MediaImage";
import { useDocument } from "@/features/sync/hooks/useDocument";

interface RankedProductRowProps {
  productId: string | null;
  name: string;
  detail?: string;
  imageUrl: string | null;
  value: string;
  /** `value` as a screen reader should say it. */
  spokenValue?: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
}

/** Opens the spec sheet if the product is still in the catalog. */
export function RankedProductRow({
  productId,
  name,
  detail,
  imageUrl,
  value,
  spokenValue = value,
  fraction,
}: RankedProductRowProps) {
  const product = useDocument("products", productId);
  return (
    <Pressable
      role={product ? "button" : "group"}
      aria-label={[name, detail, spokenValue].filter(Boolean).join(", ")}
      onPress={product && (() => router.navigate(`/sheet/product/${product.id}`))}
      className={`flex-row items-center gap-3 px-3.5 py-2.5 ${product ? "active:bg-gray-3" : ""}`}
    >
      <MediaImage
        url={imageUrl ?? product?.renderImageUrls[0] ?? product?.catalogImageUrls[0]}
        size="thumbnail"
        className="h-11 w-11 rounded-[10px]"
      />
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2} style={{ fontSize: 14, lineHeight: 19 }}>
          {name}
        </Text>
        <View className="mt-0.5 mb-1.5 flex-row gap-3">
          <Text variant="footnote" tone="secondary" numberOfLines={1} className="flex-1">
            {detail}
          </Text>
          <Text variant="footnote" tone="secondary" tabular>
            {value}
          </Text>
        </View>
        <View className="h-1.5 overflow-hidden rounded-full bg-gray-4">
          <View
            className="h-full rounded-full bg-accent-9"
            style={{ width: `${fraction * 100}%` }}
          />
        </View>
      </View>
    </Pressable>
  );
}
