import { useWorkspaceSelector } from "@/features/sync/hooks/useWorkspace";
import type { QuotationContent } from "../lib/content";
import { getEditedContent, getWorkingCopy } from "../lib/workingCopy";

// A deleted quotation notifies its subscribers before its screen unmounts them.
const EMPTY_CONTENT: QuotationContent = {
  customerId: null,
  items: [],
  quoteDiscountPct: 0,
  terms: "",
  validUntil: "2000-01-01",
};

/**
 * Subscribes to one part of the content that the editor shows. `select` must return a primitive
 * or an existing part of the content.
 */
export function useEditedContent<Value>(
  quotationId: string,
  select: (content: QuotationContent) => Value,
): Value {
  return useWorkspaceSelector((workspace) =>
    select(getEditedContent(workspace, quotationId) ?? EMPTY_CONTENT),
  );
}

export function useHasWorkingCopy(quotationId: string): boolean {
  return useWorkspaceSelector((workspace) => getWorkingCopy(workspace, quotationId) !== undefined);
}
