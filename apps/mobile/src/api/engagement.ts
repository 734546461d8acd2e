import type { HttpClient } from "./httpClient";
import type { Schemas } from "./types";

export type ActivityEntry = Schemas["ActivityEntry"];
export type ClientContact = Schemas["ClientContact"];
export type Engagement = Schemas["Engagement"];
export type FollowUp = Schemas["FollowUp"];
export type Insight = Schemas["Insight"];

export interface EngagementApi {
  getEngagement(quotationId: string): Promise<Engagement>;
  listActivity(): Promise<ActivityEntry[]>;
  listFollowUps(): Promise<FollowUp[]>;
}

export function createEngagementApi(http: HttpClient): EngagementApi {
  return {
    getEngagement: (quotationId) => http.get(`/engagement/${quotationId}`),
    listActivity: () => http.get("/activity"),
    listFollowUps: () => http.get("/follow-ups"),
  };
}
