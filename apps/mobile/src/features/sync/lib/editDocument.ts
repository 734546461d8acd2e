import { UserFacingError } from "@/api/errors";
import type { Clock } from "./clock";
import {
  applyEdit,
  type DocumentByType,
  getDocumentKey,
  hasNewerState,
  hasSameContent,
  type WritableType,
} from "./documents";
import type { LocalStore } from "./localStore";

// Android cannot read back a stored value above 2 MB, and a character takes up to 3 bytes.
const MAX_DOCUMENT_BYTES = 1_900_000;

export type DocumentUpdater<Type extends WritableType> = (
  previous: DocumentByType[Type] | undefined,
) => DocumentByType[Type];

export function checkStoredSize(value: unknown): void {
  const text = JSON.stringify(value);
  if (text.length * 3 <= MAX_DOCUMENT_BYTES) return;
  if (new TextEncoder().encode(text).length > MAX_DOCUMENT_BYTES) {
    throw new UserFacingError("This is too large to save. Split it into two quotations.");
  }
}

/** Applies `update` to the visible document and queues the result, unless nothing changed. */
export function editDocument<Type extends WritableType>(
  store: LocalStore,
  clock: Clock,
  { type, id }: { type: Type; id: string },
  update: DocumentUpdater<Type>,
): Promise<DocumentByType[Type]> {
  return store.applyChange(async (changedKeys) => {
    const key = getDocumentKey(type, id);
    const previous = store.getVisibleDocument(key) as DocumentByType[Type] | undefined;
    const edited = update(previous?.deleted ? undefined : previous);
    const hasContentEdit = !previous || !hasSameContent(type, previous, edited);
    const hasStateEdit = !previous || hasNewerState(edited, previous);
    if (!hasContentEdit && !hasStateEdit) return previous;

    const document = {
      ...(previous
        ? applyEdit({ document: edited, hasContentEdit, hasStateEdit }, previous)
        : edited),
      // An edit of an older copy keeps that copy's version, so that the server sees the conflict.
      version: hasContentEdit ? Math.min(edited.version, previous?.version ?? 0) : previous.version,
      updatedAt: hasContentEdit ? clock.createTimestamp(previous?.updatedAt) : previous.updatedAt,
    };
    checkStoredSize(document);
    changedKeys.add(key);
    await store.queue.addWrite({ type, document, hasContentEdit, hasStateEdit });
    return document;
  });
}
