import type { DocumentByType, DocumentType } from "../lib/documents";
import { useWorkspaceSelector } from "./useWorkspace";

/** Returns the same unordered array until a document of `type` changes. */
export function useDocuments<Type extends DocumentType>(
  type: Type,
): readonly DocumentByType[Type][] {
  return useWorkspaceSelector((workspace) => workspace.getDocuments(type));
}
