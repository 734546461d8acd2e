import type { DocumentType } from "../lib/documents";
import { useWorkspaceSelector } from "./useWorkspace";

export function useIsPending(type: DocumentType, id: string): boolean {
  return useWorkspaceSelector((workspace) => workspace.isPending(type, id));
}
