import { replaceEqualDeep } from "@tanstack/query-core";
import type { Api } from "@/api/api";
import { UserFacingError } from "@/api/errors";
import type { ServerEventListener } from "@/api/socket";
import type { Company, User } from "@/api/types";
import type { Device } from "@/device/types";
import { Clock } from "./clock";
import {
  type DocumentByType,
  type DocumentType,
  getDocumentKey,
  type WritableType,
} from "./documents";
import { type DocumentUpdater, editDocument } from "./editDocument";
import { LocalStore } from "./localStore";
import { loadTables } from "./records";
import { MAX_EDIT_BYTES } from "./recordTable";
import { SyncEngine } from "./syncEngine";
import { startScheduler } from "./syncScheduler";
import { buildSyncStatus, listIssues, type SyncStatus } from "./syncStatus";

interface WorkspaceOptions {
  api: Pick<Api, "sync" | "session" | "openSocket">;
  device: Pick<Device, "storage" | "network" | "lifecycle" | "createUuid">;
  userId: string;
  getDeviceTime?: () => number;
  /** Receives the signed-in user from every sync, so that a change of role takes effect. */
  onUser?: (user: User) => void;
}

type LocalValueUpdate<Value> =
  Value | undefined | ((previous: Value | undefined) => Value | undefined);

export type Workspace = ReturnType<typeof createWorkspace>;

/** Loads a user's data from disk. Nothing is sent before `startSyncing` or `syncNow`. */
export async function openWorkspace(options: WorkspaceOptions): Promise<Workspace> {
  const { device, userId } = options;
  const tables = await loadTables(device.storage, userId);
  return createWorkspace(new LocalStore(tables, () => device.createUuid()), options);
}

function createWorkspace(store: LocalStore, options: WorkspaceOptions) {
  const { api, device, onUser, getDeviceTime = () => Date.now() } = options;
  const { localValues, writes, conflicts } = store.tables;
  const clock = new Clock(store, getDeviceTime);
  const engine = new SyncEngine({ api: api.sync, store, clock }, onUser);
  const serverEventListeners = new Set<ServerEventListener>();
  let stopScheduler: (() => void) | undefined;

  let status: SyncStatus | undefined;
  let isStatusStale = true;
  subscribe(() => {
    isStatusStale = true;
  });

  const unsubscribeFromSession = api.session.subscribe((event) => {
    if (event.kind !== "ended") return;
    // If this fails, the data stays as after any other sign-out: readable only by this user.
    if (event.reason === "disabled") store.clearCache().catch(() => undefined);
    void close();
  });

  /** Calls `listener` after any change of the data or the sync status. */
  function subscribe(listener: () => void): () => void {
    const subscriptions = [store.subscribe(listener), engine.state.subscribe(listener)];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  /** Stops syncing, and resolves when every accepted write is on disk. */
  function close(): Promise<void> {
    unsubscribeFromSession();
    stopScheduler?.();
    engine.stop();
    return store.close();
  }

  /** Like `updateDocument`, but `update` receives undefined for a missing document. */
  function upsertDocument<Type extends WritableType>(
    type: Type,
    id: string,
    update: DocumentUpdater<Type>,
  ): Promise<DocumentByType[Type]> {
    return editDocument(store, clock, { type, id }, update);
  }

  /** Applies `update` after all earlier writes, and resolves when the result is on disk. */
  function updateDocument<Type extends WritableType>(
    type: Type,
    id: string,
    update: (previous: DocumentByType[Type]) => DocumentByType[Type],
  ): Promise<DocumentByType[Type]> {
    return upsertDocument(type, id, (previous) => {
      if (!previous) throw new UserFacingError("This was deleted, so it can't be changed.");
      return update(previous);
    });
  }

  function resolveIssue(issueId: string, action: "retry" | "dismiss"): Promise<void> {
    return store.applyChange(async (changedKeys) => {
      const issue = listIssues(store).find(({ id }) => id === issueId);
      if (!issue) return;
      if (issue.kind === "overwritten") return conflicts.removeRecords([issue.documentKey]);
      changedKeys.add(issue.documentKey);
      for (const write of store.queue.getWrites(issue.documentKey)) {
        await (action === "retry"
          ? store.queue.addWrite(write)
          : store.queue.removeWrites([write]));
      }
    });
  }

  return {
    subscribe,
    close,
    upsertDocument,
    updateDocument,

    getDocument: store.getDocument.bind(store),
    getDocuments: store.getDocuments.bind(store),
    getDeletedDocuments: <Type extends WritableType>(type: Type): DocumentByType[Type][] =>
      store.listDocuments(type, true) as DocumentByType[Type][],
    getCompany: (): Company | null => store.getCompany(),

    saveDocument: <Type extends WritableType>(
      type: Type,
      document: DocumentByType[Type],
    ): Promise<DocumentByType[Type]> => upsertDocument(type, document.id, () => document),
    async deleteDocument(type: WritableType, id: string): Promise<void> {
      await updateDocument(type, id, (previous) => ({ ...previous, deleted: true }));
    },

    getLocalValue: <Value>(key: string): Value | undefined =>
      localValues.records.get(key) as Value | undefined,
    getLocalKeys: (prefix: string): string[] =>
      [...localValues.records.keys()].filter((key) => key.startsWith(prefix)),
    /** Stores a value that is never synced. Undefined removes it. */
    setLocalValue: <Value>(key: string, update: LocalValueUpdate<Value>): Promise<void> =>
      store.applyChange(async () => {
        const previous = localValues.records.get(key) as Value | undefined;
        const value = update instanceof Function ? update(previous) : update;
        if (value === undefined) return localValues.removeRecords([key]);
        if (value === previous) return;
        await localValues.setRecord(key, value, MAX_EDIT_BYTES);
      }),

    getNow: (): Date => new Date(clock.getTime()),
    createTimestamp: (): string => clock.createTimestamp(),

    startSyncing(): void {
      stopScheduler ??= startScheduler({
        api,
        device,
        store,
        engine,
        onServerEvent(name, payload) {
          for (const listener of [...serverEventListeners]) listener(name, payload);
        },
      });
    },
    /** Pushes and pulls. Never rejects: `getSyncStatus` reports a failure. */
    syncNow: (): Promise<void> => engine.sync(),
    /** Resolves once the server has the document. Rejects when offline or refused. */
    flushDocument: (type: WritableType, id: string): Promise<void> =>
      engine.flushDocument(getDocumentKey(type, id)),
    subscribeToServerEvents(listener: ServerEventListener): () => void {
      serverEventListeners.add(listener);
      return () => serverEventListeners.delete(listener);
    },

    getSyncStatus(): SyncStatus {
      if (isStatusStale || !status) {
        status = replaceEqualDeep(status, buildSyncStatus(store, engine.state.getState()));
        isStatusStale = false;
      }
      return status;
    },
    /** Returns true while the server lacks a change of the document, queued or rejected. */
    isPending: (type: DocumentType, id: string): boolean =>
      store.queue.getWrites(getDocumentKey(type, id)).length > 0,
    isOnline: (): boolean =>
      engine.state.getState().isConnected && engine.state.getState().isReachable,

    /** Queues a rejected write again. */
    retryIssue: (issueId: string): Promise<void> => resolveIssue(issueId, "retry"),
    /** Hides a conflict notice, or discards a rejected write in favour of the server's copy. */
    dismissIssue: (issueId: string): Promise<void> => resolveIssue(issueId, "dismiss"),
    discardUnreadableRecords: (): Promise<void> =>
      store.applyChange(async () => {
        await writes.removeRecords(writes.unreadableKeys);
        await localValues.removeRecords(localValues.unreadableKeys);
      }),
  };
}
