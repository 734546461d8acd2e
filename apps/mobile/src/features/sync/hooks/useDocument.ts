import type { DocumentByType, DocumentType } from "../lib/documents";
import { useWorkspaceSelector } from "./useWorkspace";

/** `select` must return a primitive or an existing part of the document, not a new object. */
export function useDocumentSelector<Type extends DocumentType, Value>(
  type: Type,
  id: string | null | undefined,
  select: (document: DocumentByType[Type] | undefined) => Value,
): Value {
  return useWorkspaceSelector((workspace) =>
    select(id ? workspace.getDocument(type, id) : undefined),
  );
}

/** Returns undefined for a missing or deleted document. */
export function useDocument<Type extends DocumentType>(
  type: Type,
  id: string | null | undefined,
): DocumentByType[Type] | undefined {
  return useDocumentSelector(type, id, (document) => document);
}
