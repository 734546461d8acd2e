import { createNetworkError } from "@/api/errors";
import type { Quotation } from "@/api/types";
import { createFakeBackend, type FakeBackend } from "../fake-api/backend";
import {
  buildCustomer,
  buildQuotation,
  buildQuoteItem,
  MEMBER,
  TEST_PASSWORD,
} from "../fake-api/builders";
import { createFakeApi, type FakeApi } from "../fake-api/createFakeApi";
import { HeadlessApp } from "./headlessApp";

export type FakeBackedApp = HeadlessApp<FakeApi>;

/** Returns an app that has signed in to `backend` and completed its first sync. */
export async function startSyncedApp(
  backend: FakeBackend = createFakeBackend(),
  user = MEMBER,
): Promise<FakeBackedApp> {
  const app = new HeadlessApp(createFakeApi(backend));
  await app.signIn(user.email, TEST_PASSWORD);
  await app.workspace.syncNow();
  return app;
}

/** Returns a backend that holds one quotation with a customer and an item. */
export function createBackendWithQuotation(overrides: Partial<Quotation> = {}): {
  backend: FakeBackend;
  id: string;
} {
  const customer = buildCustomer();
  const items = [buildQuoteItem()];
  const quotation = buildQuotation({ customerId: customer.id, items, ...overrides });
  return {
    backend: createFakeBackend({ customers: [customer], quotations: [quotation] }),
    id: quotation.id,
  };
}

export function setQuantity(app: HeadlessApp, id: string, qty: number): Promise<Quotation> {
  return app.workspace.updateDocument("quotations", id, (quotation) => ({
    ...quotation,
    items: quotation.items.map((item) => ({ ...item, qty })),
  }));
}

export function getQuantity(app: HeadlessApp, id: string): number | undefined {
  return app.workspace.getDocument("quotations", id)?.items[0]?.qty;
}

export function setState(
  app: HeadlessApp,
  id: string,
  state: Quotation["state"],
): Promise<Quotation> {
  return app.workspace.updateDocument("quotations", id, (quotation) => ({
    ...quotation,
    state,
    stateChangedAt: app.workspace.createTimestamp(),
  }));
}

/** Lets the next write reach the backend, then fails it as if its reply were lost. */
export function loseNextReply({ api }: FakeBackedApp): void {
  const { putDocument } = api.sync;
  api.sync.putDocument = async (...parameters) => {
    api.sync.putDocument = putDocument;
    await putDocument(...parameters);
    throw createNetworkError();
  };
}
