import type { SyncStatus } from "@/features/sync/lib/syncStatus";
import { formatQuantity } from "@/lib/text";

export interface SyncSummary {
  title: string;
  kind: "problem" | "waiting" | "synced";
}

/** Returns the most important fact about `status`. */
export function describeSync(status: SyncStatus): SyncSummary {
  const problemCount = status.issues.length + status.unreadableCount;
  if (problemCount > 0) {
    return { title: `${formatQuantity(problemCount, "change")} to check`, kind: "problem" };
  }
  if (status.pendingCount > 0) {
    const changes = formatQuantity(status.pendingCount, "change");
    return { title: `${changes} waiting to be sent`, kind: "waiting" };
  }
  if (status.firstSync) {
    return { title: "First download not finished", kind: "waiting" };
  }
  if (status.errorMessage) {
    return { title: "Could not check for updates", kind: "waiting" };
  }
  return { title: "Everything is synced", kind: "synced" };
}
