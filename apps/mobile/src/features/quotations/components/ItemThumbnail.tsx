import { router } from "expo-router";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { MediaImage } from "@/features/media/components/MediaImage";
import { useDocumentSelector } from "@/features/sync/hooks/useDocument";

const SIZE_CLASS_NAME = "h-14 w-14 rounded-xl";

interface ItemThumbnailProps {
  productId: string | null;
  name: string;
  imageUrl: string | undefined;
}

/** Opens the spec sheet, unless the item is custom or its product has left the catalog. */
export const ItemThumbnail = memo(function ItemThumbnail({
  productId,
  name,
  imageUrl,
}: ItemThumbnailProps) {
  const isInCatalog = useDocumentSelector("products", productId, Boolean);
  const image =
    productId === null && !imageUrl ? (
      <View className={`items-center justify-center bg-gray-3 ${SIZE_CLASS_NAME}`}>
        <Icon source={WrenchIcon} size={24} tone="secondary" weight="light" />
      </View>
    ) : (
      <MediaImage url={imageUrl} size="thumbnail" className={SIZE_CLASS_NAME} />
    );
  if (!isInCatalog) return <View style={{ pointerEvents: "none" }}>{image}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`Spec sheet for ${name}`}
      onPress={() => router.navigate(`/sheet/product/${productId}`)}
      className="self-start active:opacity-70"
    >
      {image}
    </Pressable>
  );
});
