import { useStore } from "zustand";
import type { MediaProgress } from "../lib/mediaLibrary";
import { useMediaLibrary } from "./useMediaLibrary";

export function useMediaProgress(): MediaProgress {
  return useStore(useMediaLibrary().progress);
}
