import { replaceEqualDeep } from "@tanstack/query-core";
import { UserFacingError } from "@/api/errors";
import type { Company } from "@/api/types";
import {
  applyEdit,
  combineEdits,
  type DocumentByType,
  type DocumentType,
  getDocumentKey,
  type WritableDocument,
  type WritableType,
} from "./documents";
import { createMutex } from "./mutex";
import { ProductShards } from "./productShards";
import type { SyncState, Tables } from "./records";
import { WriteQueue } from "./writeQueue";

/** The key of the only record in the `syncState` and `company` tables. */
export const SINGLE_KEY = "current";

/** Local values under this prefix hold unsent work; all others can be recreated. */
const WORKING_COPY_PREFIX = "workingCopy";

const INITIAL_SYNC_STATE: SyncState = { cursor: null, lastSyncedAt: null, clockOffsetMs: 0 };

/** One user's data. A visible document is its server copy with the queued writes applied. */
export class LocalStore {
  readonly products: ProductShards;
  readonly queue: WriteQueue;
  private readonly visibleByKey = new Map<string, WritableDocument>();
  private readonly listByType = new Map<WritableType, readonly WritableDocument[]>();
  private readonly listeners = new Set<() => void>();
  private readonly runExclusive = createMutex();
  private isClosed = false;

  constructor(
    readonly tables: Tables,
    createUuid: () => string,
  ) {
    this.products = new ProductShards(tables.products);
    this.products.rebuildIndex();
    this.queue = new WriteQueue(tables.writes, createUuid);
    this.queue.buildIndex();
    this.refreshDocuments([...tables.serverCopies.records.keys(), ...this.queue.getDocumentKeys()]);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Runs `change` after all earlier changes, then publishes the documents whose keys it added to
   * `changedKeys`. Every write to the tables goes through here.
   */
  applyChange<Result>(change: (changedKeys: Set<string>) => Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(new UserFacingError("Sign in to continue."));
    return this.runExclusive(async () => {
      const changedKeys = new Set<string>();
      try {
        return await change(changedKeys);
      } finally {
        this.refreshDocuments(changedKeys);
        for (const listener of [...this.listeners]) listener();
      }
    });
  }

  /** Refuses further changes, and resolves when the accepted ones are on disk. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.runExclusive(() => undefined);
  }

  /** Removes everything that came from the server. Unsent work stays. */
  clearCache(): Promise<void> {
    return this.applyChange(async (changedKeys) => {
      const { syncState, company, products, serverCopies, conflicts, localValues } = this.tables;
      for (const key of serverCopies.records.keys()) changedKeys.add(key);
      // The cursor goes first, so that an interruption cannot leave it ahead of the data.
      for (const table of [syncState, serverCopies, conflicts, company, products]) {
        await table.removeAllRecords();
      }
      this.products.rebuildIndex();
      await localValues.removeRecords(
        [...localValues.records.keys()].filter((key) => !key.startsWith(WORKING_COPY_PREFIX)),
      );
    });
  }

  getSyncState(): SyncState {
    return this.tables.syncState.records.get(SINGLE_KEY) ?? INITIAL_SYNC_STATE;
  }

  getCompany(): Company | null {
    return this.tables.company.records.get(SINGLE_KEY) ?? null;
  }

  /** Returns the visible document with `key`, even if it is deleted. */
  getVisibleDocument(key: string): WritableDocument | undefined {
    return this.visibleByKey.get(key);
  }

  getDocument<Type extends DocumentType>(type: Type, id: string): DocumentByType[Type] | undefined {
    const document =
      type === "products"
        ? this.products.getProduct(id)
        : this.visibleByKey.get(getDocumentKey(type, id));
    return document?.deleted ? undefined : (document as DocumentByType[Type] | undefined);
  }

  getDocuments<Type extends DocumentType>(type: Type): readonly DocumentByType[Type][] {
    if (type === "products") return this.products.getProducts() as DocumentByType[Type][];
    const documents = this.listByType.get(type) ?? this.listDocuments(type, false);
    this.listByType.set(type, documents);
    return documents as DocumentByType[Type][];
  }

  listDocuments(type: WritableType, isDeleted: boolean): WritableDocument[] {
    const documents = [];
    for (const [key, document] of this.visibleByKey) {
      if (document.deleted === isDeleted && key.startsWith(type)) documents.push(document);
    }
    return documents;
  }

  private refreshDocuments(keys: Iterable<string>): void {
    for (const key of keys) {
      const previous = this.visibleByKey.get(key);
      // Unchanged parts keep their identity, so that memoised rows do not render again.
      const next = replaceEqualDeep(previous, this.buildVisibleDocument(key));
      if (next === previous) continue;
      if (next) this.visibleByKey.set(key, next);
      else this.visibleByKey.delete(key);
      this.listByType.delete(key.slice(0, key.indexOf("/")) as WritableType);
    }
  }

  private buildVisibleDocument(key: string): WritableDocument | undefined {
    const stored = this.tables.serverCopies.records.get(key)?.document;
    const writes = this.queue.getWrites(key);
    const lastWrite = writes.at(-1);
    if (!lastWrite || !stored) return lastWrite?.document ?? stored;
    if (lastWrite.rejection && lastWrite.document.deleted) return stored;
    return applyEdit(writes.reduce(combineEdits), stored);
  }
}
