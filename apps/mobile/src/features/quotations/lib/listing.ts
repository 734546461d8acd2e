import type { Customer, Quotation, QuotationState } from "@/api/types";
import { createCustomerMatcher } from "@/features/customers/lib/customerSearch";
import { formatRelativeTime } from "@/lib/dates";
import { isAwaitingDecision } from "./states";

export type StateFilter = QuotationState | "all";

export const NO_CUSTOMER_LABEL = "No customer yet";

function getActivityTime({ updatedAt, stateChangedAt, sentAt, lastOpenedAt }: Quotation): number {
  const timestamps = [updatedAt, stateChangedAt, sentAt, lastOpenedAt];
  return Math.max(...timestamps.map((timestamp) => (timestamp ? Date.parse(timestamp) : 0)));
}

/** Sorts by the latest edit, state change, share or open, newest first. */
export function sortByActivity(quotations: readonly Quotation[]): Quotation[] {
  return quotations
    .map((quotation) => ({ quotation, time: getActivityTime(quotation) }))
    .sort((left, right) => right.time - left.time)
    .map(({ quotation }) => quotation);
}

/** Keeps the quotations whose number, customer name or customer phone contains `query`. */
export function searchQuotations(
  quotations: readonly Quotation[],
  customers: readonly Customer[],
  query: string,
): readonly Quotation[] {
  const numberQuery = query.trim().toUpperCase();
  if (numberQuery === "") return quotations;
  const customerIds = new Set(customers.filter(createCustomerMatcher(query)).map(({ id }) => id));
  return quotations.filter(
    ({ number, customerId }) =>
      number.includes(numberQuery) || (customerId !== null && customerIds.has(customerId)),
  );
}

export function filterByState(
  quotations: readonly Quotation[],
  filter: StateFilter,
): readonly Quotation[] {
  return filter === "all" ? quotations : quotations.filter(({ state }) => state === filter);
}

export function countByState(quotations: readonly Quotation[]): Record<StateFilter, number> {
  const counts = { all: quotations.length, draft: 0, sent: 0, viewed: 0, won: 0, lost: 0 };
  for (const { state } of quotations) counts[state] += 1;
  return counts;
}

/** Returns true if the client has answered the current version and the member has not decided. */
export function hasCurrentResponse({ state, response, version }: Quotation): boolean {
  return isAwaitingDecision(state) && response?.version === version;
}

/** Returns the latest event of `quotation` as one line for its list row. */
export function describeActivity(quotation: Quotation, now: Date): string {
  const { state, response, lastOpenedAt, stateChangedAt, updatedAt } = quotation;
  if (state === "draft") return `Edited ${formatRelativeTime(updatedAt, now)}`;
  if (response && hasCurrentResponse(quotation)) {
    const verb = response.kind === "accepted" ? "Accepted" : "Asked for changes";
    return `${verb} ${formatRelativeTime(response.at, now)}`;
  }
  if (lastOpenedAt) return `Opened ${formatRelativeTime(lastOpenedAt, now)}`;
  if (isAwaitingDecision(state) && quotation.shareToken) return "Not opened yet";
  return `Marked ${state} ${formatRelativeTime(stateChangedAt ?? updatedAt, now)}`;
}

export function getCoverImageUrl({ items }: Pick<Quotation, "items">): string | undefined {
  return items.find((item) => item.imageUrls.length > 0)?.imageUrls[0];
}
