import { createStore } from "zustand/vanilla";
import { ApiError, createNetworkError, getErrorMessage } from "@/api/errors";
import type { User } from "@/api/types";
import { WRITABLE_TYPES } from "./documents";
import { createMutex } from "./mutex";
import { Puller } from "./pullChanges";
import {
  getQueuedCustomerKey,
  isWaitingForCustomer,
  pushNextWrite,
  type SyncContext,
} from "./pushWrites";
import { getWriteKey, type QueuedWrite } from "./writeQueue";

/** Ends a round of pushes early, so that an outage does not cost one request per write. */
const MAX_FAILURES_PER_ROUND = 3;

export interface EngineState {
  isSyncing: boolean;
  /** Whether the device has a network. */
  isConnected: boolean;
  /** Whether the last request received a reply. */
  isReachable: boolean;
  errorMessage: string | null;
  /** The number of consecutive syncs that failed. */
  failureCount: number;
  /** The number of products and quotations pulled since the app started. */
  receivedCount: number;
}

function isUnanswered(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}

/** Pushes queued writes and pulls changes. Requests never overlap, so replies arrive in order. */
export class SyncEngine {
  readonly state = createStore<EngineState>(() => ({
    isSyncing: false,
    isConnected: true,
    isReachable: true,
    errorMessage: null,
    failureCount: 0,
    receivedCount: 0,
  }));
  private readonly puller: Puller;
  private readonly runExclusive = createMutex();
  private readonly failureCountByKey = new Map<string, number>();
  private currentSync: Promise<void> | null = null;
  private isSyncRequested = false;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly onUser?: (user: User) => void,
  ) {
    this.puller = new Puller(context);
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Resolves after a sync that started later than this call. Failures are reported in `state`. */
  sync(): Promise<void> {
    this.isSyncRequested = true;
    this.currentSync ??= Promise.resolve().then(() => this.runRequestedSyncs());
    return this.currentSync;
  }

  /** Sends the writes of one document, after its customer's. Rejects if any is not stored. */
  async flushDocument(key: string): Promise<void> {
    const { store } = this.context;
    // Waits for edits that are still being written to disk.
    await store.applyChange(async () => undefined);
    for (;;) {
      const write = store.queue.getNextWrite(key);
      const document = write?.document ?? store.getVisibleDocument(key);
      const customerKey = getQueuedCustomerKey(store, document);
      if (customerKey) await this.flushDocument(customerKey);
      if (!write) break;
      await this.runRequest(() => pushNextWrite(this.context, key));
    }
    const rejection = store.queue.getWrites(key).at(-1)?.rejection;
    if (rejection) throw new ApiError(422, "write_rejected", rejection.message);
  }

  private async runRequestedSyncs(): Promise<void> {
    const { queue } = this.context.store;
    while (this.isSyncRequested && !this.isStopped && this.state.getState().isConnected) {
      this.isSyncRequested = false;
      this.state.setState({ isSyncing: true });
      const { additionCount } = queue;
      const errors = await this.pushWrites();
      // One page per round, so that edits are sent during a long first sync.
      await this.pullPage().catch((error) => errors.push(error));
      // After a restore, a push or a pull queues the changes that the server lacks.
      if (errors.length === 0 && queue.additionCount !== additionCount) this.isSyncRequested = true;
      this.state.setState(({ failureCount }) => ({
        errorMessage: errors.length > 0 ? getErrorMessage(errors[0]) : null,
        failureCount: errors.length > 0 ? failureCount + 1 : 0,
      }));
    }
    this.currentSync = null;
    this.state.setState({ isSyncing: false });
  }

  private async pullPage(): Promise<void> {
    const page = await this.runRequest(() => this.puller.pullPage());
    this.state.setState(({ receivedCount }) => ({
      receivedCount: receivedCount + page.products.length + page.quotations.length,
    }));
    this.onUser?.(page.user);
    if (page.hasMore) this.isSyncRequested = true;
  }

  /** Sends each document's writes, and returns the errors of those that stay queued. */
  private async pushWrites(): Promise<unknown[]> {
    const { store } = this.context;
    const errors: unknown[] = [];
    for (const write of this.listDueWrites()) {
      if (isWaitingForCustomer(store, write)) continue;
      const key = getWriteKey(write);
      try {
        for (const _write of store.queue.getWrites(key)) {
          await this.runRequest(() => pushNextWrite(this.context, key));
        }
        this.failureCountByKey.delete(key);
      } catch (error) {
        this.failureCountByKey.set(key, (this.failureCountByKey.get(key) ?? 0) + 1);
        errors.push(error);
        if (isUnanswered(error) || errors.length >= MAX_FAILURES_PER_ROUND) break;
      }
    }
    return errors;
  }

  /**
   * Lists writes that have failed least first, so that a failing write blocks no other, and
   * those that wait for their customer last.
   */
  private listDueWrites(): QueuedWrite[] {
    const { store } = this.context;
    const { queue } = store;
    const getFailureCount = (write: QueuedWrite): number =>
      isWaitingForCustomer(store, write)
        ? Number.MAX_SAFE_INTEGER
        : (this.failureCountByKey.get(getWriteKey(write)) ?? 0);
    return queue
      .getDocumentKeys()
      .flatMap((key) => queue.getNextWrite(key) ?? [])
      .sort(
        (first, second) =>
          getFailureCount(first) - getFailureCount(second) ||
          WRITABLE_TYPES.indexOf(first.type) - WRITABLE_TYPES.indexOf(second.type) ||
          first.sequence - second.sequence,
      );
  }

  private runRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      if (this.isStopped || !this.state.getState().isConnected) throw createNetworkError();
      try {
        const result = await send();
        this.state.setState({ isReachable: true });
        return result;
      } catch (error) {
        this.state.setState({ isReachable: !isUnanswered(error) });
        throw error;
      }
    });
  }
}
