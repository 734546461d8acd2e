import type { SearchApi } from "@/api/search";
import type { FakeContext } from "./context";

export function createFakeSearchApi(_context: FakeContext): SearchApi {
  return {};
}
