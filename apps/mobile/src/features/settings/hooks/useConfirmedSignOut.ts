import { requestConfirmation } from "@/components/overlay/dialogs";
import { useSession } from "@/features/auth/hooks/useSession";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { formatQuantity } from "@/lib/text";

export function useConfirmedSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const { pendingCount, issues } = useSyncStatus();
  const unsentCount = pendingCount + issues.filter(({ kind }) => kind === "rejected").length;

  return async () => {
    const isConfirmed = await requestConfirmation({
      title:
        unsentCount > 0 ? `${formatQuantity(unsentCount, "change")} not sent yet` : "Sign out?",
      message:
        unsentCount > 0
          ? "Your work stays on this phone, and is sent when you next sign in here."
          : "You will need a connection and your password to sign in again.",
      confirmLabel: unsentCount > 0 ? "Sign out anyway" : "Sign out",
      cancelLabel: "Stay signed in",
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
