import type { BoqApi } from "@/api/boq";
import type { FakeContext } from "./context";

export function createFakeBoqApi(_context: FakeContext): BoqApi {
  return {};
}
