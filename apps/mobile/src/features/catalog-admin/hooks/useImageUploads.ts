import { useRef, useState } from "react";
import { showErrorToast } from "@/components/overlay/toasts";
import type { LocalFile } from "@/device/types";
import { useApi, useDevice } from "@/services";

export interface ImageUpload {
  id: string;
  photo: LocalFile;
  fraction: number;
  hasFailed: boolean;
}

export type ImageUploads = ReturnType<typeof useImageUploads>;

/** Uploads one photo at a time, so that `onUploaded` receives them in the order of selection. */
export function useImageUploads(onUploaded: (url: string) => void) {
  const { media } = useApi();
  const { createUuid } = useDevice();
  const [uploads, setUploads] = useState<readonly ImageUpload[]>([]);
  const [isPreparing, setIsPreparing] = useState(false);
  const queueRef = useRef(Promise.resolve());

  function updateUpload(id: string, changes: Partial<ImageUpload>): void {
    setUploads((all) => all.map((other) => (other.id === id ? { ...other, ...changes } : other)));
  }

  function removeUpload(id: string): void {
    setUploads((all) => all.filter((other) => other.id !== id));
  }

  function enqueueUpload({ id, photo }: ImageUpload): void {
    queueRef.current = queueRef.current.then(async () => {
      try {
        const onProgress = (fraction: number) => updateUpload(id, { fraction });
        onUploaded((await media.uploadImage(photo, { onProgress })).url);
        removeUpload(id);
      } catch (error) {
        updateUpload(id, { hasFailed: true });
        showErrorToast(error);
      }
    });
  }

  return {
    uploads,
    isBusy: isPreparing || uploads.some((upload) => !upload.hasFailed),
    isPreparing,
    setIsPreparing,
    removeUpload,
    addPhotos(photos: readonly LocalFile[]): void {
      const added = photos.map((photo) => ({
        id: createUuid(),
        photo,
        fraction: 0,
        hasFailed: false,
      }));
      setUploads((all) => [...all, ...added]);
      added.forEach(enqueueUpload);
    },
    retryUpload(upload: ImageUpload): void {
      updateUpload(upload.id, { fraction: 0, hasFailed: false });
      enqueueUpload(upload);
    },
  };
}
