import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import type { LocalPhoto, PhotoOptions, Photos } from "@/device/types";

const JPEG_QUALITY = 0.85;

async function savePhoto(
  context: ImageManipulatorContext,
  format = SaveFormat.JPEG,
): Promise<LocalPhoto> {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({
      format,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height, name: `photo.${format}`, mimeType: `image/${format}` };
  } finally {
    image.release();
    context.release();
  }
}

/** Re-encodes the image at `uri`: picks can be HEIC, and they keep their EXIF data. */
async function convertPhoto(uri: string, options: PhotoOptions): Promise<LocalPhoto> {
  const { maxSide, keepsTransparency } = options;
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has the upright size, which the picker does not always report.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSide) {
    context.resize(width > height ? { width: maxSide } : { height: maxSide });
  }
  try {
    return await savePhoto(context, keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG);
  } finally {
    original.release();
  }
}

export const photos: Photos = {
  async takePhoto(options) {
    if (!(await requestCameraPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const result = await launchCameraAsync({ mediaTypes: ["images"] }).catch((error) => {
      // Android 9 and earlier also ask for storage access here.
      if (error?.code === "ERR_USER_REJECTED_PERMISSIONS") {
        return null;
      }
      throw error;
    });
    if (!result) {
      return { status: "denied" };
    }
    const asset = result.assets?.[0];
    return asset
      ? { status: "picked", value: await convertPhoto(asset.uri, options) }
      : { status: "cancelled" };
  },

  // The system picker runs outside the app, so it needs no permission.
  async pickPhotos({ maxCount, ...options }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    if (!assets?.length) {
      return { status: "cancelled" };
    }
    // One at a time: a decoded 50-megapixel photo takes 200 MB.
    const value: LocalPhoto[] = [];
    for (const asset of assets.slice(0, maxCount)) {
      value.push(await convertPhoto(asset.uri, options));
    }
    return { status: "picked", value };
  },

  cropPhoto: (photo, rectangle) =>
    savePhoto(ImageManipulator.manipulate(photo.uri).crop(rectangle)),

  async saveVideo(uri) {
    const isWriteOnly = true;
    if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) {
      return "denied";
    }
    await Asset.create(uri);
    return "saved";
  },
};
