/** Detects and resends the changes that a server lost when it was restored from a backup. */
import { hasNewerState, isQuotation, parseTime, type WritableDocument } from "./documents";
import type { LocalStore } from "./localStore";
import type { ServerCopy } from "./records";

/** Returns true if `received` is a draft and `held` is not, which only a restore can cause. */
export function hasRevertedToDraft(held: WritableDocument, received: WritableDocument): boolean {
  return (
    isQuotation(held) &&
    isQuotation(received) &&
    held.state !== "draft" &&
    received.state === "draft"
  );
}

/** Returns true if `held` has changes that `received`, from the restored server, lacks. */
export function hasLostChanges(held: WritableDocument, received: WritableDocument): boolean {
  const ageDifference = parseTime(held.updatedAt) - parseTime(received.updatedAt);
  return (
    ageDifference > 0 ||
    (ageDifference < 0 && held.version > received.version) ||
    hasNewerState(held, received) ||
    hasRevertedToDraft(held, received)
  );
}

/** Queues the content and the state that this device shows for the document with `key`. */
export function requeueDocument(store: LocalStore, key: string, copy: ServerCopy): Promise<void> {
  const visible = store.getVisibleDocument(key) ?? copy.document;
  // Sharing leaves `stateChangedAt` null, and the server applies no state without it.
  const document =
    isQuotation(visible) && visible.state !== "draft"
      ? { ...visible, stateChangedAt: visible.stateChangedAt ?? visible.sentAt }
      : visible;
  return store.queue.addWrite({
    type: copy.type,
    document,
    hasContentEdit: true,
    hasStateEdit: true,
  });
}
