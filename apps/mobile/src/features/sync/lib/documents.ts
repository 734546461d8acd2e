import { replaceEqualDeep } from "@tanstack/query-core";
import type { DocumentByType, DocumentType } from "@/api/sync";
import type { Customer, Quotation } from "@/api/types";

export type { DocumentByType, DocumentType };

/** The types that a member owns and edits offline, in the order in which they are sent. */
export const WRITABLE_TYPES = ["customers", "quotations", "baskets"] as const;

export type WritableType = (typeof WRITABLE_TYPES)[number];

export type WritableDocument = DocumentByType[WritableType];

const CONTENT_FIELDS: { [Type in WritableType]: (keyof DocumentByType[Type])[] } = {
  customers: ["name", "phone", "email", "gstin", "address", "sourceContactId", "deleted"],
  quotations: ["customerId", "items", "quoteDiscountPct", "terms", "validUntil", "deleted"],
  baskets: ["productIds", "deleted"],
};

export function getDocumentKey(type: DocumentType, id: string): string {
  return `${type}/${id}`;
}

export function isQuotation(document: WritableDocument): document is Quotation {
  return "items" in document;
}

/** Returns `timestamp` in epoch milliseconds. Null is older than any timestamp. */
export function parseTime(timestamp: string | null | undefined): number {
  return timestamp ? Date.parse(timestamp) : 0;
}

export function hasSameContent<Type extends WritableType>(
  type: Type,
  first: DocumentByType[Type],
  second: DocumentByType[Type],
): boolean {
  return CONTENT_FIELDS[type].every(
    (field) => replaceEqualDeep(first[field], second[field]) === first[field],
  );
}

/** Returns true if `document` holds a state action that `other` does not. */
export function hasNewerState(document: WritableDocument, other: WritableDocument): boolean {
  return (
    isQuotation(document) &&
    isQuotation(other) &&
    parseTime(document.stateChangedAt) > parseTime(other.stateChangedAt)
  );
}

/**
 * Returns the content of `edited` with the server-owned fields of `stored`, and the state of
 * whichever changed it last. The server merges a write in the same way.
 */
export function mergeDocuments<Document extends WritableDocument>(
  edited: Document,
  stored: Document,
): Document {
  if (!isQuotation(edited) || !isQuotation(stored)) return edited;
  const { state, stateChangedAt } = hasNewerState(edited, stored) ? edited : stored;
  return {
    ...edited,
    state,
    stateChangedAt,
    number: stored.number,
    revision: stored.revision,
    shareToken: stored.shareToken,
    sentAt: stored.sentAt,
    firstOpenedAt: stored.firstOpenedAt,
    lastOpenedAt: stored.lastOpenedAt,
    openCount: stored.openCount,
    response: stored.response,
    earlierVersionCount: stored.earlierVersionCount,
  };
}

/** Returns `stored` with the state of `edited`, if that state is newer. */
export function mergeState<Document extends WritableDocument>(
  edited: Document,
  stored: Document,
): Document {
  if (!isQuotation(edited) || !hasNewerState(edited, stored)) return stored;
  return { ...stored, state: edited.state, stateChangedAt: edited.stateChangedAt };
}

/** Returns the name by which the user knows `document`. */
export function getDocumentLabel(type: WritableType, document: WritableDocument): string {
  if (isQuotation(document)) return document.number;
  return type === "customers" ? (document as Customer).name || "Customer" : "Basket";
}
