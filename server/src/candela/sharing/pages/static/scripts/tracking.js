import { EventSender } from "./eventSender.js";
import { ItemTimer } from "./itemTimer.js";
import { resumeVisit, saveVisit } from "./visit.js";

const TICK_INTERVAL_MS = 250;
const OPEN_DELAY_MS = 2000;
const HEARTBEAT_INTERVAL_MS = 5000;
const IDLE_TIMEOUT_MS = 60_000;
// A longer gap between ticks means that the device was suspended.
const MAX_TICK_GAP_MS = 5000;

const OPENING_EVENTS = ["pointerdown", "keydown", "scroll", "wheel"];

/**
 * Measures active periods. A period starts when the page becomes visible or receives input, and
 * ends when the page is hidden, idle or suspended.
 */
class Tracker {
  #linkPath;
  #sender;
  #itemTimer = new ItemTimer();
  /** @type {import("./visit.js").Visit} */
  #visit;
  /** @type {number | null} Null between periods. */
  #timerId = null;
  #isOpened = false;
  #visibleMs = 0;
  #lastTickAt = 0;
  #lastInputAt = 0;
  #lastSentAt = 0;

  /** @param {string} linkPath */
  constructor(linkPath) {
    this.#linkPath = linkPath;
    this.#sender = new EventSender(linkPath);
    this.#visit = resumeVisit(linkPath, null);
  }

  startPeriod() {
    if (this.#timerId !== null || document.visibilityState !== "visible") return;
    const visit = resumeVisit(this.#linkPath, this.#visit);
    if (visit.id !== this.#visit.id) this.#isOpened = false;
    this.#visit = visit;
    this.#itemTimer = new ItemTimer();
    this.#visibleMs = 0;
    this.#lastTickAt = this.#lastInputAt = Date.now();
    this.#timerId = window.setInterval(() => this.#handleTick(), TICK_INTERVAL_MS);
    if (this.#isOpened) this.#sendHeartbeat();
  }

  endPeriod() {
    if (this.#timerId === null) return;
    window.clearInterval(this.#timerId);
    this.#timerId = null;
    this.#addElapsedTime();
    if (!this.#isOpened) return;
    saveVisit(this.#linkPath, this.#visit);
    this.#sender.sendClose(this.#visit);
  }

  recordActivity() {
    if (this.#wasSuspended()) this.endPeriod();
    this.startPeriod();
    this.#lastInputAt = Date.now();
  }

  openVisit() {
    if (this.#isOpened || this.#timerId === null) return;
    this.#isOpened = true;
    this.#lastSentAt = Date.now();
    saveVisit(this.#linkPath, this.#visit);
    this.#sender.sendOpen(this.#visit);
  }

  #handleTick() {
    const now = Date.now();
    if (this.#wasSuspended()) {
      this.endPeriod();
      this.startPeriod();
    } else if (now - this.#lastInputAt >= IDLE_TIMEOUT_MS) {
      this.endPeriod();
    } else {
      this.#addElapsedTime();
      if (this.#visibleMs >= OPEN_DELAY_MS) this.openVisit();
      if (this.#isOpened && now - this.#lastSentAt >= HEARTBEAT_INTERVAL_MS) this.#sendHeartbeat();
    }
  }

  /** Also true when the system clock was set back. */
  #wasSuspended() {
    const gapMs = Date.now() - this.#lastTickAt;
    return gapMs < 0 || gapMs > MAX_TICK_GAP_MS;
  }

  #addElapsedTime() {
    if (this.#wasSuspended()) return;
    const now = Date.now();
    const elapsedMs = now - this.#lastTickAt;
    this.#lastTickAt = now;
    this.#visibleMs += elapsedMs;
    this.#visit.activeMs += elapsedMs;
    this.#visit.lastActiveAt = now;
    this.#itemTimer.addTime(this.#visit.itemMs, elapsedMs);
  }

  #sendHeartbeat() {
    this.#lastSentAt = Date.now();
    saveVisit(this.#linkPath, this.#visit);
    this.#sender.sendHeartbeat(this.#visit);
  }
}

/** @param {string} linkPath */
export function startTracking(linkPath) {
  const tracker = new Tracker(linkPath);
  const options = { capture: true, passive: true };
  const handleOpeningEvent = () => {
    tracker.recordActivity();
    tracker.openVisit();
  };
  for (const type of OPENING_EVENTS) window.addEventListener(type, handleOpeningEvent, options);
  window.addEventListener("pointermove", () => tracker.recordActivity(), options);
  window.addEventListener("pagehide", () => tracker.endPeriod());
  window.addEventListener("pageshow", () => tracker.startPeriod());
  document.addEventListener("visibilitychange", () => {
    if (document.visibilityState === "visible") tracker.startPeriod();
    else tracker.endPeriod();
  });
  tracker.startPeriod();
}
