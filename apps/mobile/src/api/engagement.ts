import type { HttpClient } from "./httpClient";

export type EngagementApi = Record<never, never>;

export function createEngagementApi(_http: HttpClient): EngagementApi {
  return {};
}
