import { AppProviders } from "@/features/shell/components/AppProviders";
import { CrashScreen } from "@/features/shell/components/CrashScreen";
import { RootNavigator } from "@/features/shell/components/RootNavigator";

export const ErrorBoundary = CrashScreen;

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
