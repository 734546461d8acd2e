import { AppState, BackHandler, Linking, Appearance as NativeAppearance } from "react-native";
import type { Appearance, BackButton, Lifecycle, Links } from "@/device/types";

export const appearance: Appearance = {
  applyTheme(preference) {
    NativeAppearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  },
};

export const backButton: BackButton = {
  intercept(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
