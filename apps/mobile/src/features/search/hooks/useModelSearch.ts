import { useEffect, useMemo, useState } from "react";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import {
  getModelIndex,
  type ModelMatch,
  searchModels,
  searchSimilarModels,
} from "../lib/modelSearch";

const FALLBACK_DELAY_MS = 250;

interface ModelSearch {
  matches: readonly ModelMatch[];
  /** `pending`: nothing matches exactly, and the search for typos has yet to run. */
  status: "exact" | "pending" | "similar";
}

const PENDING: ModelSearch = { matches: [], status: "pending" };

export function useModelSearch(query: string): ModelSearch {
  const index = getModelIndex(useDocuments("products"));
  const matches = useMemo(() => searchModels(index, query), [index, query]);
  const needsFallback = matches.length === 0 && query.trim() !== "";
  const [fallback, setFallback] = useState<{ query: string; matches: ModelMatch[] }>();

  useEffect(() => {
    if (!needsFallback) return;
    const timer = setTimeout(
      () => setFallback({ query, matches: searchSimilarModels(index, query) }),
      FALLBACK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [index, query, needsFallback]);

  if (!needsFallback) return { matches, status: "exact" };
  return fallback?.query === query ? { matches: fallback.matches, status: "similar" } : PENDING;
}
