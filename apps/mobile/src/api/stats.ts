import type { HttpClient } from "./httpClient";
import type { paths } from "./schema";
import type { Schemas } from "./types";

export type Dashboard = Schemas["Dashboard"];
export type DashboardPeriod = NonNullable<
  NonNullable<paths["/dashboard"]["get"]["parameters"]["query"]>["period"]
>;

export interface StatsApi {
  getDashboard(period: DashboardPeriod): Promise<Dashboard>;
}

export function createStatsApi(http: HttpClient): StatsApi {
  return { getDashboard: (period) => http.get("/dashboard", { params: { period } }) };
}
