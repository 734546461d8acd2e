import type { FakeApp } from "./types";

export function registerSearchRoutes(_app: FakeApp): void {}
