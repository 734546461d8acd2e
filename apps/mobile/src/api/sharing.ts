import type { HttpClient } from "./httpClient";

export type SharingApi = Record<never, never>;

export function createSharingApi(_http: HttpClient): SharingApi {
  return {};
}
