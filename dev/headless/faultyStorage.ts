import type { KeyValueStorage } from "@/device/types";

/** In-memory storage that records its writes and can fail at a chosen one. */
export class FaultyStorage implements KeyValueStorage {
  /** The key of every stored or removed item, in order. */
  readonly writtenKeys: string[] = [];
  /** Reading one of these keys fails the whole call, as an oversized row does on Android. */
  readonly unreadableKeys = new Set<string>();
  /** Writes fail once this reaches zero, also in the middle of a batch. */
  remainingWriteCount = Number.POSITIVE_INFINITY;
  hasFailed = false;

  constructor(readonly items = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  async getItems(keys: readonly string[]): Promise<[string, string | null][]> {
    if (keys.some((key) => this.unreadableKeys.has(key))) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async setItems(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of entries) {
      this.recordWrite(key);
      this.items.set(key, value);
    }
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.recordWrite(key);
      this.items.delete(key);
    }
  }

  stopFailing(): void {
    this.remainingWriteCount = Number.POSITIVE_INFINITY;
    this.hasFailed = false;
  }

  private recordWrite(key: string): void {
    if (this.remainingWriteCount <= 0) {
      this.hasFailed = true;
      throw new Error("database or disk is full");
    }
    this.remainingWriteCount -= 1;
    this.unreadableKeys.delete(key);
    this.writtenKeys.push(key);
  }
}
