import type { FakeApp } from "./types";

export function registerStatsRoutes(_app: FakeApp): void {}
