import type { DashboardPeriod } from "@/api/stats";
import type { FakeApp } from "./types";

export function registerStatsRoutes(app: FakeApp): void {
  app.get("/dashboard", async (c) => {
    const period = (c.req.query("period") ?? "30d") as DashboardPeriod;
    return c.json(await c.var.api.stats.getDashboard(period));
  });
}
