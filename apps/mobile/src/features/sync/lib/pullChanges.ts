import { replaceEqualDeep } from "@tanstack/query-core";
import type { SyncPage } from "@/api/sync";
import { TIMEOUT_MS } from "@/api/transport";
import { getDocumentKey, parseTime, WRITABLE_TYPES } from "./documents";
import { SINGLE_KEY } from "./localStore";
import { hasLostChanges, requeueDocument } from "./lostChanges";
import type { SyncContext } from "./pushWrites";
import type { ServerCopy } from "./records";
import { getWriteKey } from "./writeQueue";

/**
 * A pull from the start over existing data. It ends by reconciling what the server did not send.
 * Its cursor is not stored until then, so a restart begins it again.
 */
interface Resync {
  cursor: string | null;
  unseenProductIds: Set<string>;
  unseenCopies: Map<string, ServerCopy>;
}

export class Puller {
  private resync: Resync | null = null;

  constructor(private readonly context: SyncContext) {}

  /** Fetches and stores one page of changes. */
  async pullPage(): Promise<SyncPage> {
    const { api, store, clock } = this.context;
    const { company, products, serverCopies } = store.tables;
    const cachedTables = [company, products, serverCopies];
    const hasUnreadableCache = cachedTables.some((table) => table.unreadableKeys.size > 0);
    const storedCursor = hasUnreadableCache ? null : store.getSyncState().cursor;
    const cursor = this.resync ? this.resync.cursor : storedCursor;

    const requestedAt = clock.getDeviceTime();
    const page = await api.getChanges(cursor);
    const receivedAt = clock.getDeviceTime();
    // A reply that outlasted the timeout waited while the app was suspended: `serverTime` is stale.
    const clockOffsetMs =
      receivedAt - requestedAt > TIMEOUT_MS
        ? store.getSyncState().clockOffsetMs
        : parseTime(page.serverTime) - receivedAt;

    await store.applyChange(async (changedKeys) => {
      const hasCache = cachedTables.some((table) => table.records.size > 0) || hasUnreadableCache;
      if (page.reset || (cursor === null && hasCache)) await this.startResync();
      await this.storePage(page, changedKeys);
      if (this.resync) this.resync.cursor = page.cursor;
      if (this.resync && !page.hasMore) await this.finishResync(this.resync, changedKeys);
      // Last, so that a restart before this point fetches the page again.
      await store.tables.syncState.setRecord(SINGLE_KEY, {
        cursor: this.resync ? null : page.cursor,
        lastSyncedAt: page.hasMore ? store.getSyncState().lastSyncedAt : page.serverTime,
        clockOffsetMs,
      });
    });
    return page;
  }

  private async startResync(): Promise<void> {
    const { store } = this.context;
    const { syncState, company, products, serverCopies } = store.tables;
    await syncState.setRecord(SINGLE_KEY, { ...store.getSyncState(), cursor: null });
    for (const table of [company, products, serverCopies]) {
      await table.removeRecords(table.unreadableKeys);
    }
    this.resync = {
      cursor: null,
      unseenProductIds: new Set(store.products.getProducts().map(({ id }) => id)),
      unseenCopies: new Map(serverCopies.records),
    };
  }

  private async storePage(page: SyncPage, changedKeys: Set<string>): Promise<void> {
    const { store } = this.context;
    const { serverCopies, company } = store.tables;

    // First, because a document that was transferred away and back is in both lists. An unsent
    // edit of a removed document stays: the server refuses it, and sync status shows it.
    for (const { type, id } of page.removed) {
      const key = getDocumentKey(type, id);
      changedKeys.add(key);
      this.resync?.unseenCopies.delete(key);
      await serverCopies.removeRecords([key]);
    }

    const changedCopies: [string, ServerCopy][] = [];
    for (const type of WRITABLE_TYPES) {
      for (const document of page[type]) {
        const key = getDocumentKey(type, document.id);
        const held = serverCopies.records.get(key);
        this.resync?.unseenCopies.delete(key);
        if (held && replaceEqualDeep(held.document, document) === held.document) continue;
        changedKeys.add(key);
        if (this.resync && held && hasLostChanges(held.document, document)) {
          await requeueDocument(store, key, held);
        }
        const ownVersions = this.resync ? undefined : held?.ownVersions;
        changedCopies.push([key, { type, document, ownVersions }]);
      }
    }
    await serverCopies.setRecords(changedCopies);

    await store.products.applyChanges(page.products);
    for (const { id } of page.products) this.resync?.unseenProductIds.delete(id);

    const nextCompany = replaceEqualDeep(store.getCompany(), page.company);
    if (nextCompany && nextCompany !== store.getCompany()) {
      await company.setRecord(SINGLE_KEY, nextCompany);
    }
  }

  private async finishResync(resync: Resync, changedKeys: Set<string>): Promise<void> {
    const { store } = this.context;
    const { serverCopies } = store.tables;
    // A write may have been refused only because the restored server lacked its customer.
    for (const write of store.queue.getRejectedWrites()) {
      changedKeys.add(getWriteKey(write));
      await store.queue.addWrite(write);
    }
    for (const [key, copy] of resync.unseenCopies) {
      // A different record means that a write was confirmed during the resync.
      if (serverCopies.records.get(key) !== copy) continue;
      changedKeys.add(key);
      await requeueDocument(store, key, copy);
      await serverCopies.removeRecords([key]);
    }
    await store.products.applyChanges(
      store.products
        .getProducts()
        .filter(({ id }) => resync.unseenProductIds.has(id))
        .map((product) => ({ ...product, deleted: true })),
    );
    this.resync = null;
  }
}
