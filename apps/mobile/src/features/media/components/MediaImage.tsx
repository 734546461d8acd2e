import { type ReactNode, useMemo } from "react";
import { Photo, type PhotoProps } from "@/components/Photo";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";
import { useMediaLibrary } from "../hooks/useMediaLibrary";
import type { MediaSize } from "../lib/mediaUrls";

interface MediaImageProps extends Omit<PhotoProps, "uri" | "placeholderUri"> {
  url: string | null | undefined;
  size: MediaSize;
}

/** Shows an uploaded image from the offline library, or from the server if it is not stored. */
export function MediaImage({ url, size, ...photoProps }: MediaImageProps): ReactNode {
  const library = useMediaLibrary();
  const isOnline = useIsOnline();
  // Memoised, so that a finished download does not reload an image that is on screen.
  const sources = useMemo(() => {
    if (!url) return { uri: null };
    const storedUri = library.getStoredUri(url, size);
    const uri = isOnline || !storedUri ? library.getUri(url, size) : storedUri;
    return { uri, placeholderUri: uri === storedUri ? null : storedUri };
  }, [library, url, size, isOnline]);
  return <Photo {...photoProps} {...sources} />;
}
