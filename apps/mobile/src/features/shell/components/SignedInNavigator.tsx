import { Stack } from "expo-router";

const SCREEN_OPTIONS = { headerShown: false } as const;
const SHEET_OPTIONS = {
  headerShown: false,
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;

export function SignedInNavigator() {
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith("sheet/") ? SHEET_OPTIONS : SCREEN_OPTIONS
      }
    />
  );
}
