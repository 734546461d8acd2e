import { combineEdits, type Edit, getDocumentKey, type WritableType } from "./documents";
import type { RecordTable } from "./recordTable";

/** The `version` of a write's document is the version that the edit started from. */
export interface NewWrite extends Edit {
  type: WritableType;
}

export interface QueuedWrite extends NewWrite {
  /** The position in the queue, and the record's key. */
  sequence: number;
  writeId: string;
  /** Set when the server refused the write, which then waits for the user. */
  rejection: Rejection | null;
}

interface Rejection {
  message: string;
  at: string;
}

type RejectedWrite = QueuedWrite & { rejection: Rejection };

export function getWriteKey({ type, document }: NewWrite): string {
  return getDocumentKey(type, document.id);
}

/**
 * The persistent queue of local edits. An edit replaces the last write of its document unless
 * that write may have reached the server. Such a write is repeated unchanged until a reply
 * arrives; otherwise a lost reply would make the next edit conflict with this device's own.
 */
export class WriteQueue {
  /** Increases with every `addWrite`. */
  additionCount = 0;
  private readonly writesByKey = new Map<string, QueuedWrite[]>();
  private readonly attemptedWriteIds = new Set<string>();
  private lastSequence = 0;

  constructor(
    readonly table: RecordTable<QueuedWrite>,
    private readonly createUuid: () => string,
  ) {}

  /** Builds the index after `table` was loaded. */
  buildIndex(): void {
    for (const key of [...this.table.records.keys(), ...this.table.unreadableKeys]) {
      this.lastSequence = Math.max(this.lastSequence, Number(key) || 0);
    }
    const writes = [...this.table.records.values()];
    for (const write of writes.sort((first, second) => first.sequence - second.sequence)) {
      const earlierWrites = this.getWrites(getWriteKey(write));
      if (earlierWrites.length === 0) this.attemptedWriteIds.add(write.writeId);
      this.writesByKey.set(getWriteKey(write), [...earlierWrites, write]);
    }
  }

  getDocumentKeys(): string[] {
    return [...this.writesByKey.keys()];
  }

  /** Returns the writes of one document, oldest first. */
  getWrites(documentKey: string): readonly QueuedWrite[] {
    return this.writesByKey.get(documentKey) ?? [];
  }

  /** Returns the write of a document that is due to be sent. */
  getNextWrite(documentKey: string): QueuedWrite | undefined {
    return this.getWrites(documentKey).find((write) => !write.rejection);
  }

  getRejectedWrites(): RejectedWrite[] {
    const writes = [...this.table.records.values()];
    return writes.filter((write): write is RejectedWrite => write.rejection !== null);
  }

  markAttempted(write: QueuedWrite): void {
    this.attemptedWriteIds.add(write.writeId);
  }

  wasAttempted(write: QueuedWrite): boolean {
    return this.attemptedWriteIds.has(write.writeId);
  }

  async addWrite(write: NewWrite, maxByteCount?: number): Promise<void> {
    const lastWrite = this.getWrites(getWriteKey(write)).at(-1);
    const replaced =
      lastWrite && (lastWrite.rejection || !this.wasAttempted(lastWrite)) ? lastWrite : undefined;
    const queuedWrite = {
      ...combineEdits(replaced, write),
      sequence: replaced?.sequence ?? ++this.lastSequence,
      writeId: this.createUuid(),
      rejection: null,
    };
    await this.storeWrite(queuedWrite, maxByteCount);
    this.additionCount += 1;
  }

  /** Records a refusal. A later write of the same document takes over the refused changes. */
  async rejectWrite(write: QueuedWrite, rejection: Rejection): Promise<void> {
    const laterWrite = this.getWrites(getWriteKey(write)).find(
      ({ sequence }) => sequence > write.sequence,
    );
    if (!laterWrite) return this.storeWrite({ ...write, rejection });
    await this.storeWrite(combineEdits(write, laterWrite));
    await this.removeWrites([write]);
  }

  async removeWrites(writes: readonly QueuedWrite[]): Promise<void> {
    await this.table.removeRecords(writes.map(({ sequence }) => String(sequence)));
    for (const write of writes) {
      this.attemptedWriteIds.delete(write.writeId);
      const key = getWriteKey(write);
      const remaining = this.getWrites(key).filter(({ sequence }) => sequence !== write.sequence);
      if (remaining.length > 0) this.writesByKey.set(key, remaining);
      else this.writesByKey.delete(key);
    }
  }

  private async storeWrite(write: QueuedWrite, maxByteCount?: number): Promise<void> {
    await this.table.setRecord(String(write.sequence), write, maxByteCount);
    const key = getWriteKey(write);
    const writes = [...this.getWrites(key)];
    const index = writes.findIndex(({ sequence }) => sequence === write.sequence);
    writes[index === -1 ? writes.length : index] = write;
    this.writesByKey.set(key, writes);
  }
}
