import type { SyncStatus } from "../lib/syncStatus";
import { useWorkspaceSelector } from "./useWorkspace";

export function useSyncStatus(): SyncStatus {
  return useWorkspaceSelector((workspace) => workspace.getSyncStatus());
}
