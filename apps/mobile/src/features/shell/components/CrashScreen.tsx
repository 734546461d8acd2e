import { type ErrorBoundaryProps, router } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useEffect } from "react";
import { useColorScheme, View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ThemeScope } from "@/components/ThemeScope";

/** Replaces a layout that threw, so it relies on none of the app's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  useEffect(() => hideSplashScreen(), []);

  async function restart(): Promise<void> {
    router.replace("/");
    await retry();
  }

  return (
    <ThemeScope scheme={scheme}>
      <View className="flex-1 bg-background">
        <EmptyState
          icon={WarningCircleIcon}
          title="Something went wrong"
          message="This screen could not be shown. Your saved work is safe."
        >
          <Button label="Back to Search" onPress={restart} />
        </EmptyState>
      </View>
    </ThemeScope>
  );
}
