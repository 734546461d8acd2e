import type { Api } from "@/api/api";
import type { ServerEventListener } from "@/api/socket";
import type { Device } from "@/device/types";
import type { LocalStore } from "./localStore";
import type { SyncEngine } from "./syncEngine";

/** Lets a burst of edits, such as typing, share one request. */
const EDIT_DELAY_MS = 200;
const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 1_000;

interface SchedulerOptions {
  api: Pick<Api, "openSocket">;
  device: Pick<Device, "network" | "lifecycle">;
  store: LocalStore;
  engine: SyncEngine;
  onServerEvent: ServerEventListener;
}

function getNextSyncDelay(failureCount: number): number {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
  // The jitter spreads the team's retries after an outage.
  return delay * (0.75 + Math.random() / 4);
}

/**
 * Syncs after an edit, a server event, a reconnection or a return to the foreground, and on a
 * timer. Returns the function that stops it.
 */
export function startScheduler(options: SchedulerOptions): () => void {
  const { api, device, store, engine, onServerEvent } = options;
  let isForeground = true;
  let closeSocket: (() => void) | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let additionCount = store.queue.additionCount;

  function handleServerEvent(name: string, payload: unknown): void {
    if (name === "sync") void engine.sync();
    onServerEvent(name, payload);
  }

  function handleConditionChange(): void {
    if (isForeground && engine.state.getState().isConnected) {
      closeSocket ??= api.openSocket(handleServerEvent);
    } else {
      closeSocket?.();
      closeSocket = undefined;
    }
    // Also on leaving the foreground, which is the last chance to send recent edits.
    void engine.sync();
  }

  const subscriptions = [
    store.subscribe(() => {
      if (store.queue.additionCount === additionCount) return;
      additionCount = store.queue.additionCount;
      // The longer delay keeps typing from flooding a server that is failing.
      const delay = engine.state.getState().failureCount > 0 ? FIRST_RETRY_DELAY_MS : EDIT_DELAY_MS;
      editTimer ??= setTimeout(() => {
        editTimer = undefined;
        void engine.sync();
      }, delay);
    }),
    engine.state.subscribe(({ isSyncing, failureCount }, previous) => {
      if (isSyncing === previous.isSyncing) return;
      clearTimeout(pollTimer);
      if (!isSyncing && isForeground) {
        pollTimer = setTimeout(() => engine.sync(), getNextSyncDelay(failureCount));
      }
    }),
    device.lifecycle.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      handleConditionChange();
    }),
    device.network.subscribe((isConnected) => {
      engine.state.setState({ isConnected });
      handleConditionChange();
    }),
  ];

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    closeSocket?.();
    clearTimeout(editTimer);
    clearTimeout(pollTimer);
  };
}
