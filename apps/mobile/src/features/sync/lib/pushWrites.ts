import { ApiError } from "@/api/errors";
import type { Conflict, SyncApi } from "@/api/sync";
import type { Clock } from "./clock";
import {
  applyEdit,
  getDocumentKey,
  getDocumentLabel,
  isQuotation,
  parseTime,
  type WritableDocument,
} from "./documents";
import type { LocalStore } from "./localStore";
import { hasRevertedToDraft, requeueDocument } from "./lostChanges";
import type { ServerCopy } from "./records";
import { getWriteKey, type QueuedWrite } from "./writeQueue";

export interface SyncContext {
  api: SyncApi;
  store: LocalStore;
  clock: Clock;
}

interface Attempt {
  write: QueuedWrite;
  body: WritableDocument;
  isRepeat: boolean;
}

/** Returns true if the server refused the write itself, so that repeating it cannot succeed. */
function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === "access_removed") return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Returns the key of the customer that `document` refers to, if that customer has queued writes. */
export function getQueuedCustomerKey(
  store: LocalStore,
  document: WritableDocument | undefined,
): string | undefined {
  if (!document || !isQuotation(document) || !document.customerId) return undefined;
  const key = getDocumentKey("customers", document.customerId);
  return store.queue.getWrites(key).length > 0 ? key : undefined;
}

/** Returns true if `write` refers to a customer that the server does not have yet. */
export function isWaitingForCustomer(store: LocalStore, write: QueuedWrite): boolean {
  const customerKey = getQueuedCustomerKey(store, write.document);
  return customerKey !== undefined && !store.tables.serverCopies.records.has(customerKey);
}

function buildBody(write: QueuedWrite, copy?: ServerCopy): WritableDocument {
  if (!copy) return write.document;
  const document = applyEdit(write, copy.document);
  const { first = 0, last = 0 } = copy.ownVersions ?? {};
  const isOwnVersion = first <= document.version && document.version < last;
  return isOwnVersion ? { ...document, version: last } : document;
}

function getOwnVersions(
  { write, body, isRepeat }: Attempt,
  stored: WritableDocument,
  conflict: Conflict,
  previous: ServerCopy["ownVersions"],
): ServerCopy["ownVersions"] {
  // The reply to a repeated write is the current document, which may hold a later edit.
  const isOwnContent = !isRepeat || parseTime(stored.updatedAt) === parseTime(body.updatedAt);
  if (!write.hasContentEdit || conflict === "lost" || !isOwnContent) return previous;
  const first = previous?.last === body.version ? previous.first : body.version;
  return { first, last: stored.version };
}

function confirmWrite(
  { store, clock }: SyncContext,
  attempt: Attempt,
  document: WritableDocument,
  conflict: Conflict,
): Promise<void> {
  return store.applyChange(async (changedKeys) => {
    const { type } = attempt.write;
    const key = getWriteKey(attempt.write);
    const { serverCopies, conflicts } = store.tables;
    changedKeys.add(key);
    if (conflict === "lost" || (conflict === "won" && type === "quotations")) {
      await conflicts.setRecord(key, {
        type,
        documentId: document.id,
        label: getDocumentLabel(type, document),
        outcome: conflict,
        at: new Date(clock.getTime()).toISOString(),
      });
    }
    const held = serverCopies.records.get(key);
    // Writes are pushed before the pull that reports a restore, so their replies can show it first.
    if (held && hasRevertedToDraft(held.document, document)) {
      await requeueDocument(store, key, held);
    }
    const ownVersions = getOwnVersions(attempt, document, conflict, held?.ownVersions);
    await serverCopies.setRecord(key, { type, document, ownVersions });
    // Last, so that a restart before this point repeats the write instead of losing its reply.
    await store.queue.removeWrites([attempt.write]);
  });
}

/**
 * Sends the next write of the document with `key` and records the reply or the refusal.
 * Rejects if the write stays queued.
 */
export async function pushNextWrite(context: SyncContext, key: string): Promise<void> {
  const { api, store, clock } = context;
  // Inside `applyChange`, so that no edit is replacing this write on disk at the same time.
  const attempt = await store.applyChange(async () => {
    const write = store.queue.getNextWrite(key);
    if (!write || isWaitingForCustomer(store, write)) return null;
    const isRepeat = store.queue.wasAttempted(write);
    store.queue.markAttempted(write);
    return { write, isRepeat, body: buildBody(write, store.tables.serverCopies.records.get(key)) };
  });
  if (!attempt) return;

  const { write, body } = attempt;
  try {
    const { conflict, ...document } = await api.putDocument(write.type, body, write.writeId);
    await confirmWrite(context, attempt, document as WritableDocument, conflict);
  } catch (error) {
    if (!isRejection(error)) throw error;
    await store.applyChange((changedKeys) => {
      changedKeys.add(key);
      const at = new Date(clock.getTime()).toISOString();
      return store.queue.rejectWrite(write, { message: error.message, at });
    });
  }
}
