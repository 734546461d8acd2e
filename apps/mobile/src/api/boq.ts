import type { HttpClient } from "./httpClient";

export type BoqApi = Record<never, never>;

export function createBoqApi(_http: HttpClient): BoqApi {
  return {};
}
