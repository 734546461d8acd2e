import Fuse from "fuse.js";
import type { Product } from "@/api/types";

export const MAX_MATCH_COUNT = 50;
const MAX_SIMILAR_COUNT = 12;
const MIN_SIMILAR_KEY_LENGTH = 3;
/** Fuse's limit on the share of the query's characters that may be wrong. */
const MAX_TYPO_SHARE = 0.34;
const SEPARATORS = /[\s\-‐-―_./]+/g;

export interface TextRange {
  start: number;
  end: number;
}

export interface ModelMatch {
  product: Product;
  /** The matched characters of `modelNo`, or null for a match by name or despite a typo. */
  modelRange: TextRange | null;
}

interface Entry {
  product: Product;
  key: string;
  /** The name and the brand in lower case, with a space before every word. */
  words: string;
}

export interface ModelIndex {
  /** Sorted by `key`. */
  entries: readonly Entry[];
  fuse?: Fuse<string>;
}

function normalizeModelNo(text: string): string {
  return text.toLowerCase().replace(SEPARATORS, "");
}

function normalizeWords(text: string): string {
  return ` ${text}`.toLowerCase().replace(/[\s\-,()/]+/g, " ");
}

const indexesByCatalog = new WeakMap<readonly Product[], ModelIndex>();

/** Returns the index of `products`, which is built once per array. */
export function getModelIndex(products: readonly Product[]): ModelIndex {
  let index = indexesByCatalog.get(products);
  if (!index) {
    const entries = products.map((product) => ({
      product,
      key: normalizeModelNo(product.modelNo),
      words: normalizeWords(`${product.name} ${product.brand}`),
    }));
    entries.sort((left, right) => (left.key < right.key ? -1 : Number(left.key > right.key)));
    index = { entries };
    indexesByCatalog.set(products, index);
  }
  return index;
}

function findLowerBound(entries: readonly Entry[], key: string): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((entries[middle] as Entry).key < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Maps `length` characters from `keyStart` of the normalized key back onto `modelNo`. */
function locateInModelNo(modelNo: string, keyStart: number, length: number): TextRange {
  const offsets = modelNo
    .split("")
    .flatMap((character, offset) => (normalizeModelNo(character) ? [offset] : []));
  const lastOffset = offsets[keyStart + length - 1] ?? modelNo.length - 1;
  return { start: offsets[keyStart] ?? 0, end: lastOffset + 1 };
}

/**
 * Returns products whose model number starts with `query`, then those whose model number contains
 * it, then those with a word in the name or brand that starts with each word of it.
 */
export function searchModels({ entries }: ModelIndex, query: string): ModelMatch[] {
  const key = normalizeModelNo(query);
  if (key === "") return [];
  const firstIndex = findLowerBound(entries, key);
  const byModel = entries
    .slice(firstIndex, firstIndex + MAX_MATCH_COUNT)
    .filter((entry) => entry.key.startsWith(key));
  const byName: Entry[] = [];
  const words = normalizeWords(query).match(/ [^ ]+/g) ?? [];
  // The longest word rejects most entries, without the cost of a callback.
  const [longestWord = key, ...otherWords] = words.sort(
    (left, right) => right.length - left.length,
  );
  for (let index = 0; index < entries.length && byModel.length < MAX_MATCH_COUNT; index++) {
    const entry = entries[index] as Entry;
    const keyStart = entry.key.indexOf(key);
    if (keyStart > 0) {
      byModel.push(entry);
    } else if (
      keyStart < 0 &&
      byName.length < MAX_MATCH_COUNT &&
      entry.words.includes(longestWord) &&
      otherWords.every((word) => entry.words.includes(word))
    ) {
      byName.push(entry);
    }
  }
  return [
    ...byModel.map(({ product, key: entryKey }) => ({
      product,
      modelRange: locateInModelNo(product.modelNo, entryKey.indexOf(key), key.length),
    })),
    ...byName.map(({ product }) => ({ product, modelRange: null })),
  ].slice(0, MAX_MATCH_COUNT);
}

/** Returns products whose model number is `query` with a typo. Too slow for every keystroke. */
export function searchSimilarModels(index: ModelIndex, query: string): ModelMatch[] {
  const key = normalizeModelNo(query);
  if (key.length < MIN_SIMILAR_KEY_LENGTH) return [];
  index.fuse ??= new Fuse(
    index.entries.map((entry) => entry.key),
    { threshold: MAX_TYPO_SHARE, isCaseSensitive: true, ignoreFieldNorm: true },
  );
  return index.fuse.search(key, { limit: MAX_SIMILAR_COUNT }).map(({ refIndex }) => ({
    product: (index.entries[refIndex] as Entry).product,
    modelRange: null,
  }));
}
