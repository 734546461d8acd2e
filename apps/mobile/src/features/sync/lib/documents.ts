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

/** A local change. Only the parts that its flags name are taken from `document`. */
export interface Edit<Document extends WritableDocument = WritableDocument> {
  document: Document;
  hasContentEdit: boolean;
  hasStateEdit: boolean;
}

/** Returns `stored` after `edit`. As on the server, an edit cannot set server-owned fields. */
export function applyEdit<Document extends WritableDocument>(
  { document, hasContentEdit, hasStateEdit }: Edit<Document>,
  stored: Document,
): Document {
  const content = hasContentEdit ? document : stored;
  if (!isQuotation(document) || !isQuotation(stored)) return content;
  const stateSource = hasStateEdit && hasNewerState(document, stored) ? document : stored;
  return {
    ...content,
    state: stateSource.state,
    stateChangedAt: stateSource.stateChangedAt,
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

/** Returns `later`, which was made on top of `earlier`, marked with the changes of both. */
export function combineEdits<Later extends Edit>(earlier: Edit | undefined, later: Later): Later {
  return {
    ...later,
    hasContentEdit: later.hasContentEdit || Boolean(earlier?.hasContentEdit),
    hasStateEdit: later.hasStateEdit || Boolean(earlier?.hasStateEdit),
  };
}

/** Returns the name by which the user knows `document`. */
export function getDocumentLabel(type: WritableType, document: WritableDocument): string {
  if (isQuotation(document)) return document.number;
  return type === "customers" ? (document as Customer).name || "Customer" : "Basket";
}
