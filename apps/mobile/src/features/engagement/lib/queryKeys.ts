export const ACTIVITY_KEY = ["activity"] as const;
export const FOLLOW_UPS_KEY = ["followUps"] as const;

export function getEngagementKey(quotationId: string) {
  return ["engagement", quotationId] as const;
}
