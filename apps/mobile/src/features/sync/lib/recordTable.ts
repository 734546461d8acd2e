import { UserFacingError } from "@/api/errors";
import type { KeyValueStorage } from "@/device/types";
import { decodeRecord, encodeRecord } from "./recordFormat";

const READ_BATCH_SIZE = 100;

/** The limit on what the user saves. Android cannot read back a stored value above 2 MB. */
export const MAX_EDIT_BYTES = 1_900_000;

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

function encodeWithinLimit(value: unknown, maxByteCount: number): string {
  const text = encodeRecord(value);
  // A UTF-16 code unit takes at most 3 bytes in UTF-8, so most texts need no conversion.
  if (text.length * 3 > maxByteCount && new TextEncoder().encode(text).length > maxByteCount) {
    throw new UserFacingError("This is too large to save. Split it into two quotations.");
  }
  return text;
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

  async setRecords(
    entries: readonly (readonly [string, Value])[],
    maxByteCount = Number.POSITIVE_INFINITY,
  ): Promise<void> {
    if (entries.length === 0) return;
    await this.storage
      .setItems(
        entries.map(([key, value]) => [this.prefix + key, encodeWithinLimit(value, maxByteCount)]),
      )
      .catch(throwStorageError);
    for (const [key, value] of entries) {
      this.valueByKey.set(key, value);
      this.unreadableKeys.delete(key);
    }
  }

  setRecord(key: string, value: Value, maxByteCount?: number): Promise<void> {
    return this.setRecords([[key, value]], maxByteCount);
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
