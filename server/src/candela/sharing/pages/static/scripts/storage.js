// Accessing localStorage throws when the browser blocks site data. The page then keeps its state
// in memory only, so a reload counts as a new visit.

const KEY_PREFIX = "candela.v1.";

/**
 * @param {string} key
 * @returns {any} The stored JSON value, or null.
 */
export function readValue(key) {
  try {
    return JSON.parse(localStorage.getItem(KEY_PREFIX + key) ?? "null");
  } catch {
    return null;
  }
}

/**
 * @param {string} key
 * @param {unknown} value A JSON value.
 */
export function writeValue(key, value) {
  try {
    localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
  } catch {}
}
