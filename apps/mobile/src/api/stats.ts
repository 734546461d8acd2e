import type { HttpClient } from "./httpClient";

export type StatsApi = Record<never, never>;

export function createStatsApi(_http: HttpClient): StatsApi {
  return {};
}
