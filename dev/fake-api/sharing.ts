import type { SharingApi } from "@/api/sharing";
import type { FakeContext } from "./context";

export function createFakeSharingApi(_context: FakeContext): SharingApi {
  return {};
}
