import { useCallback } from "react";
import { useLocalValue } from "@/features/sync/hooks/useLocalValue";
import { addRecentQuery } from "../lib/recentSearches";

const NO_QUERIES: string[] = [];

export function useRecentQueries(mode: "describe" | "model") {
  const [queries, setQueries] = useLocalValue(`recentQueries.${mode}`, NO_QUERIES);
  const addQuery = useCallback(
    (query: string) => {
      // The list is a convenience; a full disk is reported by the writes that matter.
      setQueries((previous) => addRecentQuery(previous, query)).catch(() => undefined);
    },
    [setQueries],
  );
  return { queries, addQuery, clearQueries: () => setQueries(undefined) };
}
