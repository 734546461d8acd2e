import { Stack } from "expo-router";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/screen/Screen";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { navigateBack } from "@/lib/navigation";

export function AdminNavigator() {
  if (useCurrentUser().role === "admin") {
    return <Stack screenOptions={{ headerShown: false }} />;
  }
  return (
    <Screen title="Admins only">
      <EmptyState
        icon={LockKeyIcon}
        title="Access denied"
        message="This part of Candela is for admins. Ask yours if you need something from it."
      >
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
