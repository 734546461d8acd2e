const ITEM_VIEW_DELAY_MS = 1000;

/**
 * @typedef {object} VisibleItem
 * @property {string} id
 * @property {boolean} isExpanded
 * @property {number} distance Pixels between the item and the middle of the viewport.
 */

/**
 * An element taller than the viewport qualifies when it fills half of the viewport.
 *
 * @param {Element} element
 * @param {number} viewportHeight
 */
function isHalfVisible(element, viewportHeight) {
  const { top, bottom, height } = element.getBoundingClientRect();
  const visibleHeight = Math.min(bottom, viewportHeight) - Math.max(top, 0);
  return visibleHeight >= Math.min(height, viewportHeight) / 2;
}

/**
 * Returns the items that are half visible. Expanding an item makes it taller, so for an expanded
 * item its summary row suffices.
 *
 * @param {HTMLElement[]} elements
 * @returns {VisibleItem[]}
 */
function findVisibleItems(elements) {
  if (document.querySelector("dialog[open]")) return [];
  const actionBarTop = document.querySelector(".action-bar")?.getBoundingClientRect().top;
  const viewportHeight = Math.min(window.innerHeight, actionBarTop ?? window.innerHeight);
  const middle = viewportHeight / 2;
  return elements.flatMap((element) => {
    const expandedRow = element.querySelector("details[open] > summary");
    const isRowVisible = expandedRow !== null && isHalfVisible(expandedRow, viewportHeight);
    if (!isRowVisible && !isHalfVisible(element, viewportHeight)) return [];
    const { top, bottom } = element.getBoundingClientRect();
    return {
      id: element.dataset.trackedId ?? "",
      isExpanded: expandedRow !== null,
      distance: Math.max(top - middle, middle - bottom, 0),
    };
  });
}

/**
 * @param {VisibleItem} first
 * @param {VisibleItem} second
 */
function compareByAttention(first, second) {
  return Number(second.isExpanded) - Number(first.isExpanded) || first.distance - second.distance;
}

/** Attributes each interval to at most one item, so item times never exceed the visit's time. */
export class ItemTimer {
  /** @type {HTMLElement[]} */
  #elements = Array.from(document.querySelectorAll("[data-tracked-id]"));

  /** @type {Map<string, { visibleMs: number, unreportedMs: number }>} */
  #exposures = new Map();

  /**
   * Adds `elapsedMs` to `itemMs`. An item enters `itemMs` after one continuous visible second.
   *
   * @param {Record<string, number>} itemMs
   * @param {number} elapsedMs
   */
  addTime(itemMs, elapsedMs) {
    const items = findVisibleItems(this.#elements).sort(compareByAttention);
    this.#exposures = new Map(
      items.map(({ id }, index) => {
        const exposure = this.#exposures.get(id) ?? { visibleMs: 0, unreportedMs: 0 };
        exposure.visibleMs += elapsedMs;
        if (index === 0) exposure.unreportedMs += elapsedMs;
        if (exposure.visibleMs >= ITEM_VIEW_DELAY_MS) {
          itemMs[id] = (itemMs[id] ?? 0) + exposure.unreportedMs;
          exposure.unreportedMs = 0;
        }
        return [id, exposure];
      }),
    );
  }
}
