import { Stack } from "expo-router";
import { Keyboard } from "react-native";

const SCREEN_OPTIONS = { headerShown: false } as const;
const SHEET_OPTIONS = {
  headerShown: false,
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;

// On Android, an input beneath a transparent screen keeps the focus and the keyboard.
const SCREEN_LISTENERS = { blur: () => Keyboard.dismiss() };

export function SignedInNavigator() {
  return (
    <Stack
      screenListeners={SCREEN_LISTENERS}
      screenOptions={({ route }) =>
        route.name.startsWith("sheet/") ? SHEET_OPTIONS : SCREEN_OPTIONS
      }
    />
  );
}
