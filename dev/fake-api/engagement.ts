import type { EngagementApi } from "@/api/engagement";
import type { FakeContext } from "./context";

export function createFakeEngagementApi(_context: FakeContext): EngagementApi {
  return {};
}
