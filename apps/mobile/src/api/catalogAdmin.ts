import type { HttpClient } from "./httpClient";

export type CatalogAdminApi = Record<never, never>;

export function createCatalogAdminApi(_http: HttpClient): CatalogAdminApi {
  return {};
}
