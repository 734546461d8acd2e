const MAX_RECENT_COUNT = 6;

/** Returns `recentQueries` with `query` first, without the queries that were typed on the way. */
export function addRecentQuery(recentQueries: readonly string[], query: string): string[] {
  const key = query.trim().toLowerCase();
  const earlierQueries = recentQueries.filter((earlier, index) =>
    index === 0 ? !key.startsWith(earlier.toLowerCase()) : key !== earlier.toLowerCase(),
  );
  return [query.trim(), ...earlierQueries].slice(0, MAX_RECENT_COUNT);
}
