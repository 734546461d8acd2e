import { readValue, writeValue } from "./storage.js";

const VISIT_TIMEOUT_MS = 30 * 60_000;

/**
 * @typedef {object} Visit
 * @property {string} id
 * @property {number} lastActiveAt Epoch milliseconds.
 * @property {number} activeMs Cumulative across reloads.
 * @property {Record<string, number>} itemMs Cumulative time of each viewed item, by its id.
 */

/** `crypto.randomUUID` is missing on plain HTTP, which a showroom's own network may use. */
function createRandomId() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** @returns {string} The random id of this browser, created on first use. */
export function getViewerId() {
  const viewerId = readValue("viewer") ?? createRandomId();
  writeValue("viewer", viewerId);
  return viewerId;
}

/**
 * Returns the visit that another page load or this one left within the timeout, or a new visit.
 *
 * @param {string} linkPath
 * @param {Visit | null} currentVisit Used when storage is blocked.
 * @returns {Visit}
 */
export function resumeVisit(linkPath, currentVisit) {
  /** @type {Visit | null} */
  const visit = readValue(`visit.${linkPath}`) ?? currentVisit;
  const now = Date.now();
  if (visit && now - visit.lastActiveAt <= VISIT_TIMEOUT_MS) return visit;
  return { id: createRandomId(), lastActiveAt: now, activeMs: 0, itemMs: {} };
}

/**
 * @param {string} linkPath
 * @param {Visit} visit
 */
export function saveVisit(linkPath, visit) {
  writeValue(`visit.${linkPath}`, visit);
}
