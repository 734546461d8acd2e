import type { Quotation } from "@/api/types";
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
