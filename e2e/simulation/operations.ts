import { randomUUID } from "node:crypto";
import { buildBasket, buildCustomer, buildQuotation, buildQuoteItem } from "@dev/fake-api/builders";
import type { HeadlessApp } from "@dev/headless/headlessApp";
import type { Quotation } from "@/api/types";
import { createQuotationNumber } from "@/features/quotations/lib/numbering";
import type { History } from "./history";
import type { Random } from "./random";

/** Operations pick among the newest quotations, so that devices often pick the same one. */
const ACTIVE_QUOTATION_COUNT = 4;

const CLOCK_SKEWS_MS = [0, 0, 5_000, -5_000, 3_600_000, -3_600_000, 86_400_000, -86_400_000];

export interface OperationContext {
  app: HeadlessApp;
  random: Random;
  history: History;
  serverUrl: string;
  /** Unique within the run. */
  marker: string;
}

function pickQuotation({ app, random }: OperationContext): Quotation | undefined {
  const quotations = [...app.workspace.getDocuments("quotations")];
  const getCreationIndex = ({ items }: Quotation): number => Number(items[0]?.note?.slice(1));
  quotations.sort((first, second) => getCreationIndex(second) - getCreationIndex(first));
  return random.drawItem(quotations.slice(0, ACTIVE_QUOTATION_COUNT));
}

async function createQuotation({ app, history, marker }: OperationContext): Promise<void> {
  const { workspace, user } = app;
  const customer = buildCustomer({ id: randomUUID(), ownerId: user.id, name: marker });
  await workspace.saveDocument("customers", customer);
  const knownNumbers = [
    ...workspace.getDocuments("quotations"),
    ...workspace.getDeletedDocuments("quotations"),
  ].map(({ number }) => number);
  const quotation = buildQuotation({
    id: randomUUID(),
    ownerId: user.id,
    number: createQuotationNumber(knownNumbers, user.quotePrefix, 2027),
    customerId: customer.id,
    items: [buildQuoteItem({ id: randomUUID(), note: marker })],
    terms: marker,
  });
  await workspace.saveDocument("quotations", quotation);
  history.recordEdit(quotation.id, marker);
}

export async function editQuotation(context: OperationContext): Promise<void> {
  const { app, random, history, marker } = context;
  const id = pickQuotation(context)?.id;
  if (!id) return;
  const qty = random.drawInteger(99) + 1;
  await app.workspace.updateDocument("quotations", id, (quotation) => ({
    ...quotation,
    terms: `${quotation.terms} ${marker}`,
    items: quotation.items.map((item) => ({ ...item, qty })),
  }));
  history.recordEdit(id, marker);
}

async function changeState(context: OperationContext): Promise<void> {
  const { app, random, history } = context;
  const picked = pickQuotation(context);
  if (!picked) return;
  const isClosed = picked.state === "won" || picked.state === "lost";
  const closedState = random.drawInteger(2) === 0 ? "won" : "lost";
  if (isClosed) history.recordRevert(picked.id);
  await app.workspace.updateDocument("quotations", picked.id, (quotation) => ({
    ...quotation,
    state: isClosed ? "sent" : closedState,
    stateChangedAt: app.workspace.createTimestamp(),
  }));
}

async function deleteDraft(context: OperationContext): Promise<void> {
  const quotation = pickQuotation(context);
  if (quotation?.state !== "draft") return;
  context.history.recordDeletion(quotation);
  await context.app.workspace.deleteDocument("quotations", quotation.id);
}

async function shareQuotation(context: OperationContext): Promise<void> {
  const id = pickQuotation(context)?.id;
  if (!id) return;
  await context.app.workspace.flushDocument("quotations", id);
  await context.app.api.sharing.shareQuotation(id);
}

async function openLink(context: OperationContext): Promise<void> {
  const token = pickQuotation(context)?.shareToken;
  if (!token) return;
  const reply = await fetch(`${context.serverUrl}/s/${token}/events`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ kind: "open" }),
  });
  if (!reply.ok) throw new Error(`The open event returned status ${reply.status}`);
}

async function editCustomer(context: OperationContext): Promise<void> {
  const id = pickQuotation(context)?.customerId;
  if (!id || !context.app.workspace.getDocument("customers", id)) return;
  await context.app.workspace.updateDocument("customers", id, (customer) => ({
    ...customer,
    address: context.marker,
  }));
}

async function editBasket({ app }: OperationContext): Promise<void> {
  const ownerId = app.user.id;
  await app.workspace.upsertDocument("baskets", ownerId, (basket = buildBasket({ ownerId })) => ({
    ...basket,
    productIds: [randomUUID(), ...basket.productIds].slice(0, 3),
  }));
}

export const OPERATIONS = {
  createQuotation,
  editQuotation,
  changeState,
  deleteDraft,
  shareQuotation,
  openLink,
  editCustomer,
  editBasket,
  sync: ({ app }) => app.workspace.syncNow(),
  restart: ({ app }) => app.restart(),
  async skewClock({ app, random }) {
    app.clockSkewMs = random.drawItem(CLOCK_SKEWS_MS) ?? 0;
  },
} satisfies Record<string, (context: OperationContext) => Promise<void>>;

export const OPERATION_WEIGHTS: Record<keyof typeof OPERATIONS, number> = {
  createQuotation: 4,
  editQuotation: 32,
  changeState: 6,
  deleteDraft: 3,
  shareQuotation: 3,
  openLink: 3,
  editCustomer: 4,
  editBasket: 3,
  sync: 36,
  restart: 3,
  skewClock: 3,
};
