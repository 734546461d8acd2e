import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useContext, useEffect } from "react";
import { useSession } from "@/features/auth/hooks/useSession";
import { ColorSchemeContext, usePalette } from "@/lib/theme";

export function RootNavigator() {
  const { status } = useSession();
  const { background } = usePalette();
  const baseTheme = useContext(ColorSchemeContext) === "dark" ? DarkTheme : DefaultTheme;
  const isLoading = status === "loading";

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={status === "signedIn"}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status === "signedOut"}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
