/** Longest sides: 400, 800 and 1600 pixels. */
export type MediaSize = "thumbnail" | "medium" | "large";

export interface MediaImageId {
  mediaKey: string;
  size: MediaSize;
}

const IMAGE_URL_PATTERN = /^\/media\/([\w-]+)\/(?:thumbnail|medium|large)\.jpg$/;

/** Returns the key that all sizes of an uploaded image share, or null for any other URL. */
export function getMediaKey(url: string): string | null {
  return IMAGE_URL_PATTERN.exec(url)?.[1] ?? null;
}

export function getImageUrl({ mediaKey, size }: MediaImageId): string {
  return `/media/${mediaKey}/${size}.jpg`;
}

export function getFileName({ mediaKey, size }: MediaImageId): string {
  return `${mediaKey}.${size}.jpg`;
}

export function getMediaKeyOfFile(fileName: string): string {
  return fileName.slice(0, fileName.indexOf("."));
}
