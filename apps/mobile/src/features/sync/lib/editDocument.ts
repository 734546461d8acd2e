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
import { MAX_EDIT_BYTES } from "./recordTable";

export type DocumentUpdater<Type extends WritableType> = (
  previous: DocumentByType[Type] | undefined,
) => DocumentByType[Type];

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
    changedKeys.add(key);
    await store.queue.addWrite({ type, document, hasContentEdit, hasStateEdit }, MAX_EDIT_BYTES);
    return document;
  });
}
