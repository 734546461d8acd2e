import { useEffect } from "react";
import type { ThemePreference } from "@/device/types";
import { useThemeStore } from "@/features/settings/stores/themeStore";
import { useDevice } from "@/services";

// The theme belongs to the phone, not to a user, so it also applies before sign-in.
const STORAGE_KEY = "theme";

export function useThemePreference() {
  const { appearance, storage } = useDevice();
  const preference = useThemeStore((state) => state.preference);

  useEffect(() => {
    if (preference) {
      appearance.applyTheme(preference);
      return;
    }
    void storage
      .getItems([STORAGE_KEY])
      .then((entries) => entries[0]?.[1])
      .catch(() => null)
      .then((value) =>
        useThemeStore.setState({
          preference: value === "light" || value === "dark" ? value : "system",
        }),
      );
  }, [appearance, storage, preference]);

  async function setPreference(nextPreference: ThemePreference): Promise<void> {
    useThemeStore.setState({ preference: nextPreference });
    await storage.setItems([[STORAGE_KEY, nextPreference]]);
  }

  return { preference, setPreference };
}
