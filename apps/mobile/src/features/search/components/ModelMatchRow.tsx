import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "@/components/Text";
import { MediaImage } from "@/features/media/components/MediaImage";
import { formatRupeesShort } from "@/lib/money";
import { usePalette } from "@/lib/theme";
import type { ModelMatch } from "../lib/modelSearch";

interface ModelMatchRowProps {
  match: ModelMatch;
  /** Shown below the price. */
  accessory?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ModelMatchRow({ match, accessory, onPress, onLongPress }: ModelMatchRowProps) {
  const { accent } = usePalette();
  const { modelNo, name, brand, price, catalogImageUrls, renderImageUrls } = match.product;
  const { start, end } = match.modelRange ?? { start: 0, end: 0 };
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${modelNo}, ${formatRupeesShort(price)}`}
      onPress={onPress}
      onLongPress={onLongPress}
      className="flex-row items-center gap-3 p-3 active:bg-gray-3"
    >
      <MediaImage
        url={catalogImageUrls[0] ?? renderImageUrls[0]}
        size="thumbnail"
        className="h-14 w-14 rounded-xl"
      />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {modelNo.slice(0, start)}
          {end > start && (
            <Text variant="caption" weight="bold" style={{ backgroundColor: accent[4] }}>
              {modelNo.slice(start, end)}
            </Text>
          )}
          {modelNo.slice(end)}
          {brand ? ` · ${brand}` : ""}
        </Text>
      </View>
      <View className="items-end gap-1">
        <Text weight="semibold" tabular>
          {formatRupeesShort(price)}
        </Text>
        {accessory}
      </View>
    </Pressable>
  );
}
