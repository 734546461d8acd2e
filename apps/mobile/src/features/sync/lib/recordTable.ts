import { UserFacingError } from "@/api/errors";
import type { KeyValueStorage } from "@/device/types";
import { decodeRecord, encodeRecord } from "./recordFormat";

const READ_BATCH_SIZE = 100;

export class StorageError extends UserFacingError {
  override name = "StorageError";

  constructor(cause: unknown) {
    super("Couldn't save on this phone. Its storage may be full: free some space and try again.", {
      cause,
    });
  }
}

function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

/** A map that is held in memory and stored under one key per record. Memory follows the disk. */
export class RecordTable<Value> {
  /** The keys of stored records that `load` could not read. They stay on disk. */
  readonly unreadableKeys = new Set<string>();
  private readonly valueByKey = new Map<string, Value>();
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly name: string,
    private readonly isValid: (value: Value) => boolean = () => true,
  ) {
    this.prefix = `workspace/${userId}/${name}/`;
  }

  get records(): ReadonlyMap<string, Value> {
    return this.valueByKey;
  }

  /** Reads this table's records, given every key in the storage. */
  async load(storageKeys: readonly string[]): Promise<void> {
    const ownKeys = storageKeys.filter((key) => key.startsWith(this.prefix));
    for (let start = 0; start < ownKeys.length; start += READ_BATCH_SIZE) {
      await this.loadBatch(ownKeys.slice(start, start + READ_BATCH_SIZE));
    }
  }

  async setRecords(entries: readonly (readonly [string, Value])[]): Promise<void> {
    if (entries.length === 0) return;
    await this.storage
      .setItems(entries.map(([key, value]) => [this.prefix + key, encodeRecord(value)]))
      .catch(throwStorageError);
    for (const [key, value] of entries) {
      this.valueByKey.set(key, value);
      this.unreadableKeys.delete(key);
    }
  }

  setRecord(key: string, value: Value): Promise<void> {
    return this.setRecords([[key, value]]);
  }

  async removeRecords(keys: Iterable<string>): Promise<void> {
    const storedKeys = [...keys].filter(
      (key) => this.valueByKey.has(key) || this.unreadableKeys.has(key),
    );
    if (storedKeys.length === 0) return;
    await this.storage
      .removeItems(storedKeys.map((key) => this.prefix + key))
      .catch(throwStorageError);
    for (const key of storedKeys) {
      this.valueByKey.delete(key);
      this.unreadableKeys.delete(key);
    }
  }

  removeAllRecords(): Promise<void> {
    return this.removeRecords([...this.valueByKey.keys(), ...this.unreadableKeys]);
  }

  private async loadBatch(storageKeys: readonly string[]): Promise<void> {
    const items = await this.storage.getItems(storageKeys).catch(() => null);
    if (items) {
      for (const [storageKey, text] of items) {
        if (text !== null) this.loadRecord(storageKey.slice(this.prefix.length), text);
      }
      return;
    }
    // On Android one unreadable row fails the whole query.
    for (const storageKey of storageKeys) {
      if (storageKeys.length > 1) await this.loadBatch([storageKey]);
      else this.unreadableKeys.add(storageKey.slice(this.prefix.length));
    }
  }

  private loadRecord(key: string, text: string): void {
    try {
      const value = decodeRecord(text, this.name) as Value;
      if (this.isValid(value)) this.valueByKey.set(key, value);
      else this.unreadableKeys.add(key);
    } catch {
      this.unreadableKeys.add(key);
    }
  }
}
