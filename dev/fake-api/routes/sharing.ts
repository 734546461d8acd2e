import type { FakeApp } from "./types";

export function registerSharingRoutes(_app: FakeApp): void {}
