import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { View } from "react-native";
import { showToast } from "@/components/overlay/toasts";
import { PhotoSourceSheet } from "@/components/PhotoSourceSheet";
import { Section } from "@/components/Section";
import { Skeleton } from "@/components/Skeleton";
import { type MenuAction, MenuSheet } from "@/components/sheet/MenuSheet";
import type { ImageUpload, ImageUploads } from "../hooks/useImageUploads";
import { MAX_IMAGE_COUNT, moveItem } from "../lib/productForm";
import { AddImageTile, ImageTile, UploadTile } from "./ImageTiles";

/** The side of the largest variant that the server keeps. */
const MAX_IMAGE_SIDE = 1600;

interface ImageGalleryProps {
  /** Singular, such as "Catalog photo". */
  noun: string;
  footnote: string;
  urls: readonly string[];
  imageUploads: ImageUploads;
  onChange: (update: (urls: string[]) => string[]) => void;
}

export function ImageGallery({ noun, footnote, urls, imageUploads, onChange }: ImageGalleryProps) {
  const { uploads, isPreparing, setIsPreparing, addPhotos, retryUpload, removeUpload } =
    imageUploads;
  const [isPicking, setIsPicking] = useState(false);
  const [menu, setMenu] = useState<{ title: string; actions: MenuAction[] } | null>(null);
  const freeCount = MAX_IMAGE_COUNT - urls.length - uploads.length;

  function openImageMenu(url: string, index: number): void {
    const moveTo = (toIndex: number) => () => onChange((all) => moveItem(all, url, toIndex));
    function removeImage(): void {
      onChange((all) => all.filter((other) => other !== url));
      showToast({
        message: `${noun} removed`,
        actions: [{ label: "Undo", onPress: moveTo(index) }],
      });
    }
    const actions = [
      index > 0 && { label: "Make main", icon: StarIcon, onPress: moveTo(0) },
      index > 1 && { label: "Move earlier", icon: ArrowLeftIcon, onPress: moveTo(index - 1) },
      index < urls.length - 1 && {
        label: "Move later",
        icon: ArrowRightIcon,
        onPress: moveTo(index + 1),
      },
      { label: "Remove", icon: TrashIcon, isDestructive: true, onPress: removeImage },
    ];
    setMenu({ title: `${noun} ${index + 1}`, actions: actions.filter((item) => item !== false) });
  }

  function openFailureMenu(upload: ImageUpload): void {
    const actions = [
      { label: "Retry", icon: ArrowClockwiseIcon, onPress: () => retryUpload(upload) },
      {
        label: "Remove",
        icon: TrashIcon,
        isDestructive: true,
        onPress: () => removeUpload(upload.id),
      },
    ];
    setMenu({ title: "Upload failed", actions });
  }

  return (
    <Section title={`${noun}s`} footnote={footnote}>
      <View className="flex-row flex-wrap gap-2">
        {urls.map((url, index) => (
          <ImageTile
            key={url}
            url={url}
            label={`${noun} ${index + 1}`}
            isMain={index === 0 && urls.length > 1}
            onPress={() => openImageMenu(url, index)}
          />
        ))}
        {uploads.map((upload) => (
          <UploadTile
            key={upload.id}
            upload={upload}
            label={noun.toLowerCase()}
            onPress={() => openFailureMenu(upload)}
          />
        ))}
        {isPreparing && <Skeleton className="h-[88px] w-[88px] rounded-2xl" />}
        {freeCount > 0 && !isPreparing && (
          <AddImageTile label={`Add ${noun.toLowerCase()}s`} onPress={() => setIsPicking(true)} />
        )}
      </View>
      {isPicking && (
        <PhotoSourceSheet
          title={`Add ${noun.toLowerCase()}s`}
          maxSide={MAX_IMAGE_SIDE}
          maxCount={freeCount}
          onPick={addPhotos}
          onBusyChange={setIsPreparing}
          onClose={() => setIsPicking(false)}
        />
      )}
      {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
    </Section>
  );
}
