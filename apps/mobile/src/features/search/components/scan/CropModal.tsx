import { XIcon } from "phosphor-react-native/src/icons/X";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { OverlayHost } from "@/components/overlay/OverlayHost";
import { Photo } from "@/components/Photo";
import { FullScreenModal } from "@/components/sheet/FullScreenModal";
import { Text } from "@/components/Text";
import type { LocalPhoto } from "@/device/types";
import { type CropBox, DEFAULT_CROP_BOX, fitSize } from "../../lib/crop";
import { CropFrame } from "./CropFrame";

interface CropModalProps {
  photo: LocalPhoto;
  initialBox?: CropBox;
  /** Called without a box for the whole photo. */
  onCrop: (box?: CropBox) => Promise<void>;
  onClose: () => void;
}

export function CropModal({
  photo,
  initialBox = DEFAULT_CROP_BOX,
  onCrop,
  onClose,
}: CropModalProps) {
  const insets = useSafeAreaInsets();
  const [box, setBox] = useState(initialBox);
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const size = fitSize(photo, bounds);

  async function applyCrop(selectedBox?: CropBox): Promise<void> {
    await onCrop(selectedBox);
    onClose();
  }

  return (
    <FullScreenModal onRequestClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label="Crop to the light"
        className="flex-1 bg-background px-4"
        style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 12 }}
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text role="heading" variant="heading">
              Crop to the light
            </Text>
            <Text variant="caption" tone="secondary">
              Keep the whole light inside the frame
            </Text>
          </View>
          <IconButton icon={XIcon} label="Close" onPress={onClose} />
        </View>
        <View
          className="mx-2 my-6 flex-1 items-center justify-center"
          onLayout={(event) => setBounds(event.nativeEvent.layout)}
        >
          <View className="absolute" style={size}>
            <Photo uri={photo.uri} label="Your photo" style={size} />
            <CropFrame box={box} size={size} onChange={setBox} />
          </View>
        </View>
        <View className="gap-2">
          <Button label="Search this area" onPress={() => applyCrop(box)} />
          <Button label="Use the whole photo" variant="secondary" onPress={() => applyCrop()} />
        </View>
      </View>
      <OverlayHost />
    </FullScreenModal>
  );
}
