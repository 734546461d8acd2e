import { router } from "expo-router";
import { Button } from "@/components/Button";
import { EmptyState, ErrorState } from "@/components/EmptyState";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { ProductGridSkeleton } from "@/features/catalog/components/ProductGrid";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";

/** Explains why the phone holds no product: still loading, unreachable, or none exist. */
export function EmptyCatalog() {
  const { firstSync, errorMessage } = useSyncStatus();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const isAdmin = useCurrentUser().role === "admin";

  if (firstSync && (!isOnline || errorMessage)) {
    return (
      <ErrorState
        isOffline={!isOnline}
        message="The catalog downloads once, then works offline."
        onRetry={() => workspace.syncNow()}
      />
    );
  }
  if (firstSync) {
    return <ProductGridSkeleton />;
  }
  return (
    <EmptyState
      title="No lights yet"
      message={
        isAdmin
          ? "Import a supplier's price list, or add products one by one."
          : "They appear here as soon as your admin adds them."
      }
    >
      {isAdmin && <Button label="Add products" onPress={() => router.navigate("/admin/catalog")} />}
    </EmptyState>
  );
}
