import type { Company, Quotation } from "@/api/types";
import { addCalendarDays, type CalendarDate } from "@/lib/dates";
import { applyContent, type QuotationContent } from "./content";

/** Applies only before the first sync has delivered the company profile. */
const FALLBACK_VALIDITY_DAYS = 15;

export function getDefaultContent(company: Company | null, today: CalendarDate): QuotationContent {
  return {
    customerId: null,
    items: [],
    quoteDiscountPct: 0,
    terms: company?.defaultTerms ?? "",
    validUntil: addCalendarDays(today, company?.defaultValidityDays ?? FALLBACK_VALIDITY_DAYS),
  };
}

/** Returns a draft that has no link and no engagement. */
export function buildDraft(
  identity: Pick<Quotation, "id" | "ownerId" | "number" | "createdAt">,
  content: QuotationContent,
): Quotation {
  const draft: Quotation = {
    ...identity,
    ...content,
    version: 0,
    revision: 0,
    updatedAt: identity.createdAt,
    deleted: false,
    state: "draft",
    stateChangedAt: null,
    subtotal: 0,
    discountTotal: 0,
    taxTotal: 0,
    grandTotal: 0,
    shareToken: null,
    sentAt: null,
    firstOpenedAt: null,
    lastOpenedAt: null,
    openCount: 0,
    response: null,
    earlierVersionCount: 0,
  };
  return applyContent(draft, content);
}
