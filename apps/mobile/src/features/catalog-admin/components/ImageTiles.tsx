import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Photo } from "@/components/Photo";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { MediaImage } from "@/features/media/components/MediaImage";
import type { ImageUpload } from "../hooks/useImageUploads";

const TILE_CLASS_NAME = "h-[88px] w-[88px] overflow-hidden rounded-2xl border";

interface TileProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function ImageTile({
  label,
  onPress,
  url,
  isMain,
}: TileProps & { url: string; isMain: boolean }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${TILE_CLASS_NAME} border-gray-5 active:opacity-70`}
    >
      <MediaImage url={url} size="thumbnail" className="flex-1" />
      {isMain && (
        <View className="absolute bottom-1.5 left-1.5 rounded-full bg-black/70 px-2 py-0.5">
          <Text variant="footnote" weight="semibold" tone="onPhoto">
            Main
          </Text>
        </View>
      )}
    </Pressable>
  );
}

export function UploadTile({ label, onPress, upload }: TileProps & { upload: ImageUpload }) {
  const photo = <Photo uri={upload.photo.uri} className="absolute inset-0" />;
  if (!upload.hasFailed) {
    return (
      <View className={`${TILE_CLASS_NAME} border-gray-5`}>
        {photo}
        <View className="flex-1 justify-end bg-black/40 p-2.5">
          <ProgressBar label={`Uploading ${label}`} fraction={upload.fraction} />
        </View>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Failed ${label}`}
      onPress={onPress}
      className={`${TILE_CLASS_NAME} border-error active:opacity-70`}
    >
      {photo}
      <View className="flex-1 items-center justify-center gap-1 bg-black/70">
        <Icon source={ArrowClockwiseIcon} tone="onPhoto" weight="bold" />
        <Text variant="footnote" weight="semibold" tone="onPhoto">
          Failed
        </Text>
      </View>
    </Pressable>
  );
}

export function AddImageTile({ label, onPress }: TileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${TILE_CLASS_NAME} items-center justify-center gap-1 border-gray-7 border-dashed bg-card active:opacity-70`}
    >
      <Icon source={PlusIcon} tone="accent" weight="bold" />
      <Text variant="caption" weight="medium" tone="accent">
        Add
      </Text>
    </Pressable>
  );
}
