import { getViewerId } from "./visit.js";

/** @typedef {import("./visit.js").Visit} Visit */

const MAX_PHONE_WIDTH = 600;

function getDeviceType() {
  if (!matchMedia("(pointer: coarse)").matches) return "computer";
  return Math.min(screen.width, screen.height) < MAX_PHONE_WIDTH ? "phone" : "tablet";
}

/** Posts a visit's events. Every figure is cumulative, so the next event repairs a lost one. */
export class EventSender {
  #url;
  #viewerId = getViewerId();
  #itemIdField = document.body.dataset.itemIdField ?? "itemId";
  /** @type {string | null} */
  #acknowledgedVisitId = null;

  /** @param {string} linkPath */
  constructor(linkPath) {
    this.#url = `${linkPath}/events`;
  }

  /** @param {Visit} visit */
  async sendOpen(visit) {
    if (await this.#postEvent(visit, { kind: "open", device: getDeviceType() })) {
      this.#acknowledgedVisitId = visit.id;
    }
  }

  /**
   * The server ignores the heartbeat of an unknown visit, so a failed `open` is repeated first.
   *
   * @param {Visit} visit
   */
  async sendHeartbeat(visit) {
    if (this.#acknowledgedVisitId !== visit.id) await this.sendOpen(visit);
    await this.#postEvent(visit, { kind: "heartbeat", ...this.#getTimes(visit) });
  }

  /** @param {Visit} visit */
  async sendClose(visit) {
    await this.#postEvent(visit, { kind: "close", ...this.#getTimes(visit) });
  }

  /** @param {Visit} visit */
  #getTimes(visit) {
    return {
      seconds: Math.round(visit.activeMs / 1000),
      items: Object.entries(visit.itemMs).map(([id, milliseconds]) => ({
        [this.#itemIdField]: id,
        seconds: Math.floor(milliseconds / 1000),
      })),
    };
  }

  /**
   * @param {Visit} visit
   * @param {object} fields
   * @returns {Promise<boolean>} Whether the server accepted the event.
   */
  async #postEvent(visit, fields) {
    try {
      const reply = await fetch(this.#url, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ visitId: visit.id, viewerId: this.#viewerId, ...fields }),
        // Lets the request outlive the page.
        keepalive: true,
      });
      return reply.ok;
    } catch {
      return false;
    }
  }
}
