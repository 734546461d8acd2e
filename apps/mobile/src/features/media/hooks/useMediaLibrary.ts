import { createContext, useContext } from "react";
import type { MediaLibrary } from "../lib/mediaLibrary";

export const MediaLibraryContext = createContext<MediaLibrary | null>(null);

export function useMediaLibrary(): MediaLibrary {
  const library = useContext(MediaLibraryContext);
  if (!library) throw new Error("useMediaLibrary requires a MediaLibraryProvider");
  return library;
}
