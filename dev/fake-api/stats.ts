import type { StatsApi } from "@/api/stats";
import type { FakeContext } from "./context";

export function createFakeStatsApi(_context: FakeContext): StatsApi {
  return {};
}
