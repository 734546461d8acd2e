import type { Contacts, CropRectangle, Documents, LocalPhoto, Photos } from "@/device/types";
import { isPermissionDenied, recordDeviceCall } from "./deviceLog";
import { fetchBlob } from "./files";

function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

async function encodePhoto(blob: Blob, maxSide: number, crop?: CropRectangle): Promise<LocalPhoto> {
  const bitmap = await (crop
    ? createImageBitmap(blob, crop.originX, crop.originY, crop.width, crop.height)
    : createImageBitmap(blob));
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
  return { uri: URL.createObjectURL(jpeg), name: "photo.jpg", mimeType: jpeg.type, width, height };
}

export const photos: Photos = {
  async takePhoto({ maxSide }) {
    if (isPermissionDenied("camera")) {
      return { status: "denied" };
    }
    const [file] = await chooseFiles("image/*");
    return file
      ? { status: "picked", value: await encodePhoto(file, maxSide) }
      : { status: "cancelled" };
  },
  async pickPhotos({ maxSide, maxCount }) {
    const files = (await chooseFiles("image/*", maxCount > 1)).slice(0, maxCount);
    const value = await Promise.all(files.map((file) => encodePhoto(file, maxSide)));
    return value.length > 0 ? { status: "picked", value } : { status: "cancelled" };
  },
  cropPhoto: async (photo, rectangle) =>
    encodePhoto(await fetchBlob(photo.uri), Number.POSITIVE_INFINITY, rectangle),
  async saveVideo(uri) {
    if (isPermissionDenied("library")) {
      return "denied";
    }
    recordDeviceCall("saveVideo", uri);
    return "saved";
  },
};

export const documents: Documents = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles(".csv,.xlsx");
    if (!file) {
      return { status: "cancelled" };
    }
    const uri = URL.createObjectURL(file);
    return {
      status: "picked",
      value: { uri, name: file.name, mimeType: file.type, byteCount: file.size },
    };
  },
};

const SAMPLE_CONTACT = {
  id: "sample-contact",
  name: "Cedar House (architect)",
  phones: [
    { label: "mobile", number: "+91 90000 00011" },
    { label: "work", number: "+91 90000 00012" },
  ],
  emails: ["cedar.house@example.com"],
};

export const contacts: Contacts = {
  pickContact: async () =>
    isPermissionDenied("contacts")
      ? { status: "denied" }
      : { status: "picked", value: SAMPLE_CONTACT },
};
