import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { LocalPhoto } from "@/device/types";
import { useApi, useDevice } from "@/services";
import { type CropBox, getCropRectangle } from "../lib/crop";

/** Twice the side that the server analyses, which leaves room to crop. */
const PHOTO_OPTIONS = { maxSide: 1280 };

interface Selection {
  original: LocalPhoto;
  cropBox?: CropBox;
  /** What is searched for: `original`, or its crop. */
  photo: LocalPhoto;
}

export type ScanSearch = ReturnType<typeof useScanSearch>;

export function useScanSearch() {
  const api = useApi();
  const { photos } = useDevice();
  const [selection, setSelection] = useState<Selection>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const photo = selection?.photo;

  const request = useQuery({
    queryKey: ["search", "image", photo],
    queryFn: ({ signal }) => api.search.searchImage(photo as LocalPhoto, signal),
    enabled: photo !== undefined,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });

  return {
    selection,
    request,
    isCameraDenied,
    async takePhoto(): Promise<void> {
      const result = await photos.takePhoto(PHOTO_OPTIONS);
      setIsCameraDenied(result.status === "denied");
      if (result.status === "denied") {
        setSelection(undefined);
      } else if (result.status === "picked") {
        setSelection({ original: result.value, photo: result.value });
      }
    },
    async pickPhoto(): Promise<void> {
      const result = await photos.pickPhotos({ ...PHOTO_OPTIONS, maxCount: 1 });
      const original = result.status === "picked" ? result.value[0] : undefined;
      if (original) setSelection({ original, photo: original });
    },
    /** Without `cropBox`, searches for the whole photo again. */
    async cropPhoto(cropBox?: CropBox): Promise<void> {
      if (!selection) return;
      const { original } = selection;
      const cropped = cropBox
        ? await photos.cropPhoto(original, getCropRectangle(cropBox, original))
        : original;
      setSelection({ ...selection, cropBox, photo: cropped });
    },
    clearPhoto: () => setSelection(undefined),
  };
}
