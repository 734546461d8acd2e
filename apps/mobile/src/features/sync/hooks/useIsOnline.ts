import { useWorkspaceSelector } from "./useWorkspace";

/** Returns true while the device has a network and the last sync request received a reply. */
export function useIsOnline(): boolean {
  return useWorkspaceSelector((workspace) => workspace.isOnline());
}
