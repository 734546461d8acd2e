import type { Product } from "@/api/types";
import { formatQuantity } from "@/lib/text";

export interface ScoredProduct {
  product: Product;
  score: number;
}

const CLOSE_SCAN_SCORE = 0.6;
const CLOSE_DESCRIPTION_SCORE = 0.6;

export function summarizeScan(results: readonly ScoredProduct[]): string {
  const closeCount = results.filter(({ score }) => score >= CLOSE_SCAN_SCORE).length;
  return closeCount > 0
    ? formatQuantity(closeCount, "close match", "close matches")
    : "Nearest look-alikes";
}

export function summarizeDescription(results: readonly ScoredProduct[]): string {
  return results.some(({ score }) => score >= CLOSE_DESCRIPTION_SCORE)
    ? formatQuantity(results.length, "match", "matches")
    : "Nearest we have";
}

/** The first badge names its unit, and so explains the others. */
export function formatScore(score: number, index: number): string {
  return `${Math.round(score * 100)}%${index === 0 ? " match" : ""}`;
}
