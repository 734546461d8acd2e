import type { FakeApp } from "./types";

export function registerMotionRoutes(_app: FakeApp): void {}
