import type { FakeApp } from "./types";

export function registerEngagementRoutes(_app: FakeApp): void {}
