import { createContext, useContext, useSyncExternalStore } from "react";
import type { Workspace } from "../lib/workspace";

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error("useWorkspace requires a WorkspaceProvider");
  return workspace;
}

/** Renders again only when the identity of the value that `select` returns changes. */
export function useWorkspaceSelector<Value>(select: (workspace: Workspace) => Value): Value {
  const workspace = useWorkspace();
  return useSyncExternalStore(workspace.subscribe, () => select(workspace));
}
