import type { Quotation } from "@/api/types";
import type { Workspace } from "@/features/sync/lib/workspace";
import { formatCount } from "@/lib/money";
import { sortByActivity } from "./listing";
import { isAwaitingDecision } from "./states";

const RECENT_DRAFT_MS = 60 * 60 * 1000;

/** Returns the quotations that a product can be added to, newest first. */
export function listTargets(quotations: readonly Quotation[]) {
  return {
    drafts: sortByActivity(quotations.filter(({ state }) => state === "draft")),
    sentQuotations: sortByActivity(quotations.filter(({ state }) => isAwaitingDecision(state))),
  };
}

/** Returns the first of the sorted `drafts` if it was edited in the last hour. */
export function findRecentDraft(drafts: readonly Quotation[], now: Date): Quotation | undefined {
  const [draft] = drafts;
  return draft && now.getTime() - Date.parse(draft.updatedAt) <= RECENT_DRAFT_MS
    ? draft
    : undefined;
}

/** Returns the customer's name, or the number of a quotation that has no customer. */
export function getQuotationTitle(workspace: Workspace, { customerId, number }: Quotation): string {
  return (customerId && workspace.getDocument("customers", customerId)?.name) || number;
}

/** Returns the toast for `qty` units that were added to a quotation. */
export function describeAddition(workspace: Workspace, quotationId: string, qty: number): string {
  const quotation = workspace.getDocument("quotations", quotationId);
  const title = quotation ? getQuotationTitle(workspace, quotation) : "the quotation";
  const message = `Added ${formatCount(qty)} to ${title}`;
  return quotation?.state === "draft" ? message : `${message}. Not saved yet.`;
}
