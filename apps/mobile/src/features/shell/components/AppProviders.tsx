import { InstrumentSerif_400Regular } from "@expo-google-fonts/instrument-serif/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { OverlayHost } from "@/components/overlay/OverlayHost";
import { ThemeScope } from "@/components/ThemeScope";
import { SessionProvider } from "@/features/auth/components/SessionProvider";
import { useThemePreference } from "@/features/settings/hooks/useThemePreference";

const FONTS = {
  InstrumentSerif_400Regular,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

export function AppProviders({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { preference } = useThemePreference();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

  // After a font error the app starts with the system font.
  if (!preference || !(areFontsLoaded || fontError)) {
    return null;
  }
  const scheme = preference === "system" ? systemScheme : preference;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeScope scheme={scheme}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <SessionProvider>{children}</SessionProvider>
          <OverlayHost isRoot />
        </ThemeScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
