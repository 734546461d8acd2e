import type { MotionApi } from "@/api/motion";
import type { FakeContext } from "./context";

export function createFakeMotionApi(_context: FakeContext): MotionApi {
  return {};
}
