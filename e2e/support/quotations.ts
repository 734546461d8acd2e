import { randomUUID } from "node:crypto";
import { buildCustomer, buildQuotation } from "@dev/fake-api/builders";
import type { Locator, Page } from "@playwright/test";
import type { Customer, Quotation, QuoteItem } from "@/api/types";
import { createItemFromProduct } from "@/features/quotations/lib/items";
import type { Client } from "./links";

interface QuotationInput extends Partial<Omit<Quotation, "items">> {
  customer?: Partial<Customer>;
  items?: ({ modelNo: string } & Partial<QuoteItem>)[];
}

let lastCounter = 0;

/** Stores a quotation, and its customer if `customer` is given, as another phone would. */
export async function storeQuotation(
  client: Client,
  { customer, items = [], ...fields }: QuotationInput,
): Promise<Quotation> {
  const now = new Date();
  const createIdentity = () => ({ id: randomUUID(), version: 0, updatedAt: now.toISOString() });
  const storedCustomer = customer && buildCustomer({ ...createIdentity(), ...customer });
  if (storedCustomer) {
    await client.request("PUT", `/docs/customers/${storedCustomer.id}`, storedCustomer);
  }
  const quoteItems: QuoteItem[] = [];
  for (const { modelNo, ...overrides } of items) {
    const product = await client.findProduct(modelNo);
    quoteItems.push({ ...createItemFromProduct(randomUUID(), product), ...overrides });
  }
  lastCounter += 1;
  const quotation = buildQuotation({
    ...createIdentity(),
    number: `Q-${now.getFullYear()}-${client.user.quotePrefix}${String(lastCounter).padStart(4, "0")}`,
    createdAt: now.toISOString(),
    customerId: storedCustomer?.id ?? null,
    items: quoteItems,
    ...fields,
  });
  return client.request("PUT", `/docs/quotations/${quotation.id}`, quotation);
}

export async function listQuotations(client: Client): Promise<Quotation[]> {
  const quotations: Quotation[] = [];
  for (let cursor = "", hasMore = true; hasMore;) {
    const page = await client.request("GET", `/sync?since=${encodeURIComponent(cursor)}`);
    quotations.push(...page.quotations);
    ({ cursor, hasMore } = page);
  }
  return quotations;
}

/** A string must be the button's whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string | RegExp): Locator {
  return page.getByRole("textbox", { name, exact: true });
}
