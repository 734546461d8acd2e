import type { FakeApp } from "./types";

export function registerBoqRoutes(_app: FakeApp): void {}
