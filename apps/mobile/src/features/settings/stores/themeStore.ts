import { create } from "zustand";
import type { ThemePreference } from "@/device/types";

/** `preference` is null until it has been read from storage. */
export const useThemeStore = create<{ preference: ThemePreference | null }>(() => ({
  preference: null,
}));
