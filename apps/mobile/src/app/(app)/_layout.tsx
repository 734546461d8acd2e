import { useSession } from "@/features/auth/hooks/useSession";
import { EngagementToasts } from "@/features/engagement/components/EngagementToasts";
import { SignedInNavigator } from "@/features/shell/components/SignedInNavigator";
import { SignedInProviders } from "@/features/shell/components/SignedInProviders";

// A deep link to any other route gets the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout() {
  const { user } = useSession();
  if (!user) {
    return null;
  }
  return (
    <SignedInProviders key={user.id} userId={user.id}>
      <SignedInNavigator />
      <EngagementToasts />
    </SignedInProviders>
  );
}
