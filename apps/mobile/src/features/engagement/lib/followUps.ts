import type { FollowUp } from "@/api/engagement";
import type { Quotation } from "@/api/types";

export function isOpenQuotation(quotation: Quotation): boolean {
  return quotation.state === "sent" || quotation.state === "viewed";
}

/** When the member marked each quotation's follow-up as done, by quotation id. */
export type CompletionTimes = Readonly<Record<string, string>>;

/**
 * Drops the follow-ups of quotations that are closed on this phone, which the server may not know
 * yet, and those whose cause is older than their completion.
 */
export function filterPendingFollowUps(
  followUps: readonly FollowUp[],
  openQuotationIds: ReadonlySet<string>,
  completionTimes: CompletionTimes,
): FollowUp[] {
  return followUps.filter(({ quotationId, insight }) => {
    const completedAt = completionTimes[quotationId];
    const isCompleted = completedAt && Date.parse(completedAt) >= Date.parse(insight.at);
    return openQuotationIds.has(quotationId) && !isCompleted;
  });
}
