import type { Company, Product } from "@/api/types";
import type { KeyValueStorage } from "@/device/types";
import { isQuotation, WRITABLE_TYPES, type WritableDocument, type WritableType } from "./documents";
import { RecordTable } from "./recordTable";
import type { QueuedWrite } from "./writeQueue";

/** A document as the server last returned it. */
export interface ServerCopy {
  type: WritableType;
  document: WritableDocument;
  /** The versions that this device's own writes led through. An edit of one is no conflict. */
  ownVersions?: { first: number; last: number };
}

export interface ConflictRecord {
  type: WritableType;
  documentId: string;
  label: string;
  outcome: "won" | "lost";
  at: string;
}

export interface SyncState {
  cursor: string | null;
  /** The server's time at the end of the last complete sync. */
  lastSyncedAt: string | null;
  /** The server's clock minus this device's clock. */
  clockOffsetMs: number;
}

/** Everything that is stored for one user. */
export interface Tables {
  syncState: RecordTable<SyncState>;
  company: RecordTable<Company>;
  products: RecordTable<Product[]>;
  serverCopies: RecordTable<ServerCopy>;
  writes: RecordTable<QueuedWrite>;
  conflicts: RecordTable<ConflictRecord>;
  localValues: RecordTable<unknown>;
}

function holdsDocument({ type, document }: ServerCopy | QueuedWrite): boolean {
  return (
    WRITABLE_TYPES.includes(type) &&
    typeof document.id === "string" &&
    (type !== "quotations" || (isQuotation(document) && Array.isArray(document.items)))
  );
}

export async function loadTables(storage: KeyValueStorage, userId: string): Promise<Tables> {
  const tables: Tables = {
    syncState: new RecordTable(storage, userId, "syncState", (state) =>
      Number.isFinite(state.clockOffsetMs),
    ),
    company: new RecordTable(storage, userId, "company", ({ name }) => typeof name === "string"),
    products: new RecordTable(storage, userId, "products", (shard) =>
      shard.every(({ id }) => typeof id === "string"),
    ),
    serverCopies: new RecordTable<ServerCopy>(storage, userId, "serverCopies", holdsDocument),
    writes: new RecordTable<QueuedWrite>(storage, userId, "writes", holdsDocument),
    conflicts: new RecordTable(storage, userId, "conflicts", ({ at }) => typeof at === "string"),
    localValues: new RecordTable(storage, userId, "localValues"),
  };
  const storageKeys = await storage.getAllKeys();
  await Promise.all(Object.values(tables).map((table) => table.load(storageKeys)));
  return tables;
}
