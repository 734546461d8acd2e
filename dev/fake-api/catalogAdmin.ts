import type { CatalogAdminApi } from "@/api/catalogAdmin";
import type { FakeContext } from "./context";

export function createFakeCatalogAdminApi(_context: FakeContext): CatalogAdminApi {
  return {};
}
