import { ApiError } from "@/api/errors";
import type { Conflict, DocumentByType, DocumentType } from "@/api/sync";
import type { Customer, Product, Quotation, QuotationVersion } from "@/api/types";
import { calculateTotals } from "@/features/quotations/lib/totals";
import { hasNewerState, hasSameContent, parseTime } from "@/features/sync/lib/documents";
import type { FakeBackend } from "./backend";
import { buildQuotation, createFakeId } from "./builders";
import type { FakeContext } from "./context";
import { checkField, createFieldError, throwNotFound } from "./errors";

type AnyDocument = DocumentByType[DocumentType];

interface Resolution<Document> {
  /** The content that is stored after the write. */
  winner: Document;
  conflict: Conflict;
}

function clampTime(timestamp: string): string {
  return new Date(Math.min(parseTime(timestamp), Date.now())).toISOString();
}

function resolveContent<Document extends AnyDocument>(
  type: DocumentType,
  sent: Document,
  stored: Document | undefined,
  history: Set<string>,
): Resolution<Document> {
  const getStamp = (document: Document): string =>
    `${document.id}/${document.version}/${parseTime(document.updatedAt)}`;
  if (!stored) return { winner: { ...sent, version: sent.version + 1 }, conflict: null };
  history.add(getStamp(stored));
  const isLater = parseTime(sent.updatedAt) >= parseTime(stored.updatedAt);
  if (type !== "products" && hasSameContent(type, sent as Quotation, stored as Quotation)) {
    return { winner: isLater ? { ...stored, updatedAt: sent.updatedAt } : stored, conflict: null };
  }
  if (!isLater) return { winner: stored, conflict: history.has(getStamp(sent)) ? null : "lost" };
  return {
    winner: { ...sent, version: Math.max(stored.version, sent.version) + 1 },
    conflict: sent.version < stored.version ? "won" : null,
  };
}

function keepVersion(
  backend: FakeBackend,
  quotation: Quotation,
  reason: QuotationVersion["reason"],
): void {
  const { version, updatedAt, customerId, items, quoteDiscountPct, terms, validUntil } = quotation;
  const content = { version, updatedAt, customerId, items, quoteDiscountPct, terms, validUntil };
  const { grandTotal } = calculateTotals(items, quoteDiscountPct);
  backend.versionsByQuotationId.set(quotation.id, [
    { ...content, id: createFakeId(), reason, grandTotal, createdAt: new Date().toISOString() },
    ...(backend.versionsByQuotationId.get(quotation.id) ?? []),
  ]);
}

function allocateNumber(backend: FakeBackend, requestedNumber: string): string {
  const numbers = new Set(
    backend.getDocumentsWithDeleted("quotations").map(({ number }) => number),
  );
  let number = requestedNumber;
  for (let suffix = 2; numbers.has(number); suffix += 1) number = `${requestedNumber}-${suffix}`;
  return number;
}

function checkQuotation(backend: FakeBackend, sent: Quotation, stored?: Quotation): void {
  for (const [index, { qty }] of sent.items.entries()) {
    const isValid = Number.isInteger(qty) && qty >= 1 && qty <= 9999;
    checkField(isValid, `items.${index}.qty`, "Quantity must be between 1 and 9999.");
  }
  if (
    sent.customerId &&
    backend.getDocument("customers", sent.customerId)?.ownerId !== sent.ownerId
  ) {
    throw new ApiError(422, "unknown_customer", "This quotation's customer is missing.");
  }
  if (sent.deleted && (sent.state !== "draft" || (stored && stored.state !== "draft"))) {
    throw new ApiError(409, "quotation_not_draft", "Only drafts can be deleted. Mark it lost.");
  }
}

function resolveState(sent: Quotation, stored: Quotation): Partial<Quotation> {
  if (!sent.stateChangedAt || sent.state === "draft") return {};
  const stateChangedAt = clampTime(sent.stateChangedAt);
  if (!hasNewerState({ ...sent, stateChangedAt }, stored)) return {};
  if (!sent.customerId || sent.items.length === 0) {
    throw new ApiError(422, "quotation_incomplete", "Add a customer and an item first.");
  }
  const openState = stored.state === "viewed" ? "viewed" : "sent";
  const state = sent.state === "won" || sent.state === "lost" ? sent.state : openState;
  return { state, stateChangedAt, deleted: false, sentAt: stored.sentAt ?? stateChangedAt };
}

function completeQuotation(
  backend: FakeBackend,
  sent: Quotation,
  stored: Quotation | undefined,
  { winner, conflict }: Resolution<Quotation>,
): Quotation {
  checkQuotation(backend, sent, stored);
  const { id, ownerId, createdAt } = sent;
  const base =
    stored ??
    buildQuotation({
      id,
      ownerId,
      createdAt: clampTime(createdAt),
      number: allocateNumber(backend, sent.number),
    });
  const stateFields = resolveState(sent, base);

  if (conflict) keepVersion(backend, conflict === "won" ? base : sent, "conflict");
  else if (stored && stored.state !== "draft" && winner.version !== base.version) {
    keepVersion(backend, base, "sharedEdit");
  }

  const { customerId, items, quoteDiscountPct, terms, validUntil, deleted } = winner;
  const { gstRows: _gstRows, ...totals } = calculateTotals(items, quoteDiscountPct);
  return {
    ...base,
    ...{ customerId, items, quoteDiscountPct, terms, validUntil, deleted },
    ...totals,
    ...stateFields,
    version: winner.version,
    updatedAt: winner.updatedAt,
    earlierVersionCount: backend.versionsByQuotationId.get(id)?.length ?? 0,
  };
}

function checkModelNumber(backend: FakeBackend, product: Product): void {
  const modelNo = product.modelNo.toLowerCase();
  const isTaken = backend
    .getDocuments("products")
    .some((other) => other.id !== product.id && other.modelNo.toLowerCase() === modelNo);
  if (isTaken && !product.deleted) {
    const message = "Another product has this model number.";
    throw createFieldError(409, "duplicate_model_no", "modelNo", message);
  }
}

/** Applies `PUT /docs/:type/:id` to the backend. */
export function writeDocument(
  { backend, getCurrentUser, requireAdmin }: FakeContext,
  type: DocumentType,
  body: AnyDocument,
): Conflict {
  const user = type === "products" ? requireAdmin() : getCurrentUser();
  const stored = backend.getDocument(type, body.id);
  const ownerId = type === "baskets" ? body.id : stored && "ownerId" in stored && stored.ownerId;
  if (ownerId && ownerId !== user.id) {
    if (user.role !== "admin") throwNotFound();
    throw new ApiError(403, "forbidden", "Only its owner can change this.");
  }

  const sent = {
    ...body,
    ...(type === "products" ? {} : { ownerId: user.id }),
    updatedAt: clampTime(body.updatedAt),
  };
  if (type === "products") checkModelNumber(backend, sent as Product);
  if (type === "customers") {
    checkField((sent as Customer).name.trim() !== "", "name", "Enter the customer's name.");
  }
  const history = backend.getState("storedVersions", () => new Set<string>());
  const resolution = resolveContent(type, sent, stored, history);
  backend.storeDocument(
    type,
    type === "quotations"
      ? completeQuotation(
          backend,
          sent as Quotation,
          stored as Quotation | undefined,
          resolution as Resolution<Quotation>,
        )
      : resolution.winner,
  );
  return resolution.conflict;
}
