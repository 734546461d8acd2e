import type { QuotationState } from "@/api/types";

/** The states that the member can set. Only the client's first open sets `viewed`. */
export type ManualState = "sent" | "won" | "lost";

export const QUOTATION_STATES: readonly QuotationState[] = [
  "draft",
  "sent",
  "viewed",
  "won",
  "lost",
];

export const STATE_LABELS: Record<QuotationState, string> = {
  draft: "Draft",
  sent: "Sent",
  viewed: "Viewed",
  won: "Won",
  lost: "Lost",
};

export const NEXT_STATES: Record<QuotationState, readonly ManualState[]> = {
  draft: ["sent", "won", "lost"],
  sent: ["won", "lost"],
  viewed: ["won", "lost"],
  won: ["sent"],
  lost: ["sent"],
};

export function isAwaitingDecision(state: QuotationState): boolean {
  return state === "sent" || state === "viewed";
}
