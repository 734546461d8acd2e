import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import type { LocalPhoto } from "@/device/types";
import { useDevice } from "@/services";

interface PhotoSourceSheetProps {
  title: string;
  subtitle?: string;
  maxSide: number;
  maxCount: number;
  /** Receives at least one photo, after the sheet has closed. */
  onPick: (photos: [LocalPhoto, ...LocalPhoto[]]) => unknown;
  /** True from the choice of a source until the photos are downsized, which can take seconds. */
  onBusyChange?: (isBusy: boolean) => void;
  onClose: () => void;
}

/** Offers the camera and the gallery, and the gallery again if the camera is denied. */
export function PhotoSourceSheet({
  maxSide,
  maxCount,
  onPick,
  onBusyChange,
  ...sheetProps
}: PhotoSourceSheetProps) {
  const { photos, links } = useDevice();

  async function pickFromGallery(): Promise<void> {
    const result = await photos.pickPhotos({ maxSide, maxCount });
    if (result.status === "picked") {
      const [first, ...rest] = result.value;
      if (first) await onPick([first, ...rest]);
    } else if (result.status === "denied") {
      const opensSettings = await requestConfirmation({
        title: "Photo access is off",
        message: "Allow Candela to use your photos in Settings.",
        confirmLabel: "Open Settings",
      });
      if (opensSettings) await links.openAppSettings();
    }
  }

  async function takePhoto(): Promise<void> {
    const result = await photos.takePhoto({ maxSide });
    if (result.status === "picked") {
      await onPick([result.value]);
    } else if (result.status === "denied") {
      const opensGallery = await requestConfirmation({
        title: "Camera access is off",
        message: "You can choose a photo from your gallery instead.",
        confirmLabel: "Open gallery",
      });
      if (opensGallery) await pickFromGallery();
    }
  }

  function runPicker(pick: () => Promise<void>): Promise<void> {
    onBusyChange?.(true);
    return pick().finally(() => onBusyChange?.(false));
  }

  return (
    <MenuSheet
      {...sheetProps}
      actions={[
        { label: "Take a photo", icon: CameraIcon, onPress: () => runPicker(takePhoto) },
        {
          label: "Choose from gallery",
          icon: ImagesIcon,
          onPress: () => runPicker(pickFromGallery),
        },
      ]}
    />
  );
}
