import type { HttpClient } from "./httpClient";

export type SearchApi = Record<never, never>;

export function createSearchApi(_http: HttpClient): SearchApi {
  return {};
}
