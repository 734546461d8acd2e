import { isQuotation, parseTime } from "./documents";
import type { LocalStore } from "./localStore";

/** The device's clock, corrected by the offset that the last sync measured. */
export class Clock {
  private lastIssued = { time: 0, offsetMs: 0 };

  constructor(
    private readonly store: LocalStore,
    readonly getDeviceTime: () => number,
  ) {}

  getTime(): number {
    return this.getDeviceTime() + this.store.getSyncState().clockOffsetMs;
  }

  /**
   * Returns an ISO timestamp that is later than `earlierTimestamp`, than the last sync and than
   * every unsent state change, even if the device's clock was set back.
   */
  createTimestamp(earlierTimestamp?: string): string {
    const { clockOffsetMs, lastSyncedAt } = this.store.getSyncState();
    let latestTime = Math.max(parseTime(earlierTimestamp), parseTime(lastSyncedAt));
    // A timestamp that was issued before a correction may be far in the future.
    if (this.lastIssued.offsetMs === clockOffsetMs) {
      latestTime = Math.max(latestTime, this.lastIssued.time);
    }
    for (const { document } of this.store.tables.writes.records.values()) {
      if (isQuotation(document)) {
        latestTime = Math.max(latestTime, parseTime(document.stateChangedAt));
      }
    }
    this.lastIssued = { time: Math.max(this.getTime(), latestTime + 1), offsetMs: clockOffsetMs };
    return new Date(this.lastIssued.time).toISOString();
  }
}
