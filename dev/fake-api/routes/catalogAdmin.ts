import type { FakeApp } from "./types";

export function registerCatalogAdminRoutes(_app: FakeApp): void {}
