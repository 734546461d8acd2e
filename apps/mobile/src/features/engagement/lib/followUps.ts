import type { FollowUp, Insight } from "@/api/engagement";
import type { Quotation } from "@/api/types";

export function isOpenQuotation(quotation: Quotation): boolean {
  return quotation.state === "sent" || quotation.state === "viewed";
}

/** When the member marked each quotation's follow-up as done, by quotation id. */
export type CompletionTimes = Readonly<Record<string, string>>;

export interface PendingFollowUp extends Omit<FollowUp, "insights"> {
  insight: Insight;
}

/**
 * Gives each follow-up its most urgent insight that is newer than its completion. Drops those
 * without one, and those of quotations closed on this phone, which the server may not know yet.
 */
export function listPendingFollowUps(
  followUps: readonly FollowUp[],
  openQuotationIds: ReadonlySet<string>,
  completionTimes: CompletionTimes,
): PendingFollowUp[] {
  return followUps.flatMap(({ quotationId, contact, insights }) => {
    const completedAt = completionTimes[quotationId];
    const insight = insights.find(
      ({ at }) => !completedAt || Date.parse(at) > Date.parse(completedAt),
    );
    return insight && openQuotationIds.has(quotationId) ? [{ quotationId, contact, insight }] : [];
  });
}
