import type { MediaApi } from "@/api/media";
import type { FakeBackend } from "./backend";
import { createFakeId } from "./builders";
import type { FakeContext } from "./context";

/** Registers the image at `uri` and returns its media URL. Every size serves the same bytes. */
export function storeImage(backend: FakeBackend, uri: string): string {
  const mediaKey = createFakeId();
  backend.imageUriByKey.set(mediaKey, uri);
  return `/media/${mediaKey}/large.jpg`;
}

export function createFakeMediaApi({ backend, requireAdmin }: FakeContext): MediaApi {
  return {
    async uploadImage(file, options) {
      requireAdmin();
      options?.onProgress?.(1);
      const url = storeImage(backend, file.uri);
      return { url, thumbnailUrl: url.replace("large.jpg", "thumbnail.jpg") };
    },
  };
}
