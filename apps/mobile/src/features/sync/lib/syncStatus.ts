import { getDocumentLabel, type WritableType } from "./documents";
import type { LocalStore } from "./localStore";
import type { ConflictRecord } from "./records";
import type { EngineState } from "./syncEngine";
import { getWriteKey } from "./writeQueue";

export interface SyncIssue {
  id: string;
  /** A rejected write is still on this device. An overwritten one conflicted with another. */
  kind: "rejected" | "overwritten";
  type: WritableType;
  documentId: string;
  label: string;
  message: string;
  at: string;
}

export interface SyncStatus {
  /** The number of documents with changes that are waiting to be sent. */
  pendingCount: number;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** Why the last sync failed, or null if it succeeded. */
  errorMessage: string | null;
  /** Null once one sync has completed. */
  firstSync: { receivedCount: number } | null;
  /** Newest first. */
  issues: SyncIssue[];
  /** The number of unreadable records that the server cannot replace. */
  unreadableCount: number;
}

function describeConflict({ type, outcome }: ConflictRecord): string {
  if (type !== "quotations") return "A later change from another device replaced yours.";
  return outcome === "lost"
    ? "A later change from another device replaced yours. Yours is in Earlier versions."
    : "Your change replaced one from another device. That one is in Earlier versions.";
}

/** Returns the issues, each with the key of its document. */
export function listIssues(store: LocalStore): (SyncIssue & { documentKey: string })[] {
  const rejections = store.queue.getRejectedWrites().map((write) => ({
    id: `rejected/${getWriteKey(write)}`,
    documentKey: getWriteKey(write),
    kind: "rejected" as const,
    type: write.type,
    documentId: write.document.id,
    label: getDocumentLabel(write.type, write.document),
    ...write.rejection,
  }));
  const conflicts = [...store.tables.conflicts.records].map(([documentKey, conflict]) => ({
    id: `overwritten/${documentKey}`,
    documentKey,
    kind: "overwritten" as const,
    type: conflict.type,
    documentId: conflict.documentId,
    label: conflict.label,
    message: describeConflict(conflict),
    at: conflict.at,
  }));
  return [...rejections, ...conflicts].sort((first, second) => second.at.localeCompare(first.at));
}

export function buildSyncStatus(store: LocalStore, engineState: EngineState): SyncStatus {
  const { queue, tables } = store;
  const { lastSyncedAt } = store.getSyncState();
  return {
    pendingCount: queue.getDocumentKeys().filter((key) => queue.getNextWrite(key)).length,
    isSyncing: engineState.isSyncing,
    lastSyncedAt,
    errorMessage: engineState.errorMessage,
    firstSync: lastSyncedAt ? null : { receivedCount: engineState.receivedCount },
    issues: listIssues(store),
    unreadableCount: tables.writes.unreadableKeys.size + tables.localValues.unreadableKeys.size,
  };
}
