import Fuse from "fuse.js";
import type { Product } from "@/api/types";

export const MAX_MATCH_COUNT = 50;
const MAX_SIMILAR_COUNT = 12;
const MIN_SIMILAR_KEY_LENGTH = 3;
/** Fuse's limit on the share of the query's characters that may be wrong. */
const MAX_TYPO_SHARE = 0.34;
const SEPARATOR = /[\s\-‐-―_./]/;
const SEPARATORS = new RegExp(SEPARATOR, "g");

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

/** Laid out so that no keystroke loops over the catalog, which is slow without a JIT. */
export interface ModelIndex {
  /** Sorted by `key`. */
  entries: readonly Entry[];
  keys: readonly string[];
  /** `keys`, each after a line break, for one native substring search. */
  joinedKeys: string;
  /** The offset of each key in `joinedKeys`. */
  keyOffsets: readonly number[];
  sortedWords: readonly string[];
  entriesByWord: ReadonlyMap<string, readonly Entry[]>;
  fuse?: Fuse<string>;
}

export function normalizeModelNo(text: string): string {
  return text.toLowerCase().replace(SEPARATORS, "");
}

function normalizeWords(text: string): string {
  return ` ${text}`.toLowerCase().replace(/[\s\-,()/]+/g, " ");
}

function splitWords(normalizedWords: string): string[] {
  return normalizedWords.match(/ [^ ]+/g) ?? [];
}

function buildModelIndex(products: readonly Product[]): ModelIndex {
  const entries = products.map((product) => ({
    product,
    key: normalizeModelNo(product.modelNo),
    words: normalizeWords(`${product.name} ${product.brand}`),
  }));
  entries.sort((left, right) => (left.key < right.key ? -1 : Number(left.key > right.key)));
  const keys = entries.map((entry) => entry.key);
  const keyOffsets: number[] = [];
  const entriesByWord = new Map<string, Entry[]>();
  let offset = 1;
  for (const entry of entries) {
    keyOffsets.push(offset);
    offset += entry.key.length + 1;
    for (const word of splitWords(entry.words)) {
      const wordEntries = entriesByWord.get(word);
      if (wordEntries) {
        wordEntries.push(entry);
      } else {
        entriesByWord.set(word, [entry]);
      }
    }
  }
  const joinedKeys = `\n${keys.join("\n")}`;
  const sortedWords = [...entriesByWord.keys()].sort();
  return { entries, keys, joinedKeys, keyOffsets, sortedWords, entriesByWord };
}

const indexesByCatalog = new WeakMap<readonly Product[], ModelIndex>();

/** Returns the index of `products`, which is built once per array. */
export function getModelIndex(products: readonly Product[]): ModelIndex {
  const index = indexesByCatalog.get(products) ?? buildModelIndex(products);
  indexesByCatalog.set(products, index);
  return index;
}

/** Returns the index of the first of `sortedValues` that is not below `value`. */
function findLowerBound<Value>(sortedValues: readonly Value[], value: Value): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedValues[middle] as Value) < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function findPrefixRange(sortedValues: readonly string[], prefix: string): [number, number] {
  return [findLowerBound(sortedValues, prefix), findLowerBound(sortedValues, `${prefix}\uffff`)];
}

function addPrefixMatches(index: ModelIndex, key: string, found: Set<Entry>): void {
  const [start, end] = findPrefixRange(index.keys, key);
  for (const entry of index.entries.slice(start, Math.min(end, start + MAX_MATCH_COUNT))) {
    found.add(entry);
  }
}

function addSubstringMatches(index: ModelIndex, key: string, found: Set<Entry>): void {
  let offset = index.joinedKeys.indexOf(key);
  while (offset >= 0 && found.size < MAX_MATCH_COUNT) {
    found.add(index.entries[findLowerBound(index.keyOffsets, offset + 1) - 1] as Entry);
    offset = index.joinedKeys.indexOf(key, offset + 1);
  }
}

function addNameMatches(index: ModelIndex, query: string, found: Set<Entry>): void {
  const prefixes = splitWords(normalizeWords(query));
  const candidateSets = prefixes.map((prefix) => {
    const words = index.sortedWords.slice(...findPrefixRange(index.sortedWords, prefix));
    const lists = words.map((word) => index.entriesByWord.get(word) ?? []);
    return { prefix, lists, size: lists.reduce((size, list) => size + list.length, 0) };
  });
  const [rarest, ...others] = candidateSets.sort((left, right) => left.size - right.size);
  const secondPrefix = others[0]?.prefix ?? "";
  for (const list of rarest?.lists ?? []) {
    for (const entry of list) {
      // The first test rejects most entries without the cost of a callback.
      if (
        entry.words.includes(secondPrefix) &&
        others.every(({ prefix }) => entry.words.includes(prefix))
      ) {
        if (found.size === MAX_MATCH_COUNT) return;
        found.add(entry);
      }
    }
  }
}

/** Returns where the normalized `key` is in `entry`'s model number, separators included. */
function locateInModelNo(entry: Entry, key: string): TextRange | null {
  const keyStart = entry.key.indexOf(key);
  if (keyStart < 0) return null;
  const { modelNo } = entry.product;
  const offsets: number[] = [];
  for (let offset = 0; offset < modelNo.length; offset++) {
    if (!SEPARATOR.test(modelNo.charAt(offset))) offsets.push(offset);
  }
  const lastOffset = offsets[keyStart + key.length - 1] ?? modelNo.length - 1;
  return { start: offsets[keyStart] ?? 0, end: lastOffset + 1 };
}

/**
 * Returns products whose model number starts with `query`, then those whose model number contains
 * it, then those with a word in the name or brand that starts with each word of it.
 */
export function searchModels(index: ModelIndex, query: string): ModelMatch[] {
  const key = normalizeModelNo(query);
  if (key === "") return [];
  const found = new Set<Entry>();
  addPrefixMatches(index, key, found);
  addSubstringMatches(index, key, found);
  addNameMatches(index, query, found);
  return [...found].map((entry) => ({
    product: entry.product,
    modelRange: locateInModelNo(entry, key),
  }));
}

/** Returns products whose model number is `query` with a typo. Too slow for every keystroke. */
export function searchSimilarModels(index: ModelIndex, query: string): ModelMatch[] {
  const key = normalizeModelNo(query);
  if (key.length < MIN_SIMILAR_KEY_LENGTH) return [];
  index.fuse ??= new Fuse(index.keys, {
    threshold: MAX_TYPO_SHARE,
    isCaseSensitive: true,
    ignoreFieldNorm: true,
  });
  return index.fuse.search(key, { limit: MAX_SIMILAR_COUNT }).map(({ refIndex }) => ({
    product: (index.entries[refIndex] as Entry).product,
    modelRange: null,
  }));
}
