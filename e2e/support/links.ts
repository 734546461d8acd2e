import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { Product, Quotation } from "@/api/types";
import { getClientImageUrls, getProductSpecs } from "@/features/catalog/lib/specs";
import { type createClient, getApiUrl } from "./api";

export type Client = Awaited<ReturnType<typeof createClient>>;

export function buildItem(product: Product, fields: object = {}) {
  return {
    id: randomUUID(),
    productId: product.id,
    nameSnapshot: product.name,
    modelNoSnapshot: product.modelNo,
    brand: product.brand,
    hsnCode: product.hsnCode,
    imageUrls: getClientImageUrls(product),
    specs: getProductSpecs(product),
    qty: 1,
    unitPrice: product.price,
    gstRate: product.gstRate,
    ...fields,
  };
}

/** Four lights in two rooms, for ₹1,22,248.00 with GST. */
async function buildSampleItems(client: Client) {
  const fieldsByModelNo = {
    "OV-CH08": { room: "Living room", discountPct: 10 },
    "LS-DL12": { room: "Living room", discountPct: 10, qty: 12 },
    "HS-PD40-TC": { room: "Dining", qty: 2 },
    "OV-WG15": { room: "Dining", qty: 2 },
  };
  return Promise.all(
    Object.entries(fieldsByModelNo).map(async ([modelNo, fields]) =>
      buildItem(await client.findProduct(modelNo), fields),
    ),
  );
}

export async function createDraft(
  client: Client,
  fields: object = {},
  customerName = "Lakeview Villa",
): Promise<Quotation> {
  const updatedAt = new Date().toISOString();
  const customer = await client.request("PUT", `/docs/customers/${randomUUID()}`, {
    name: customerName,
    phone: "98765 43210",
    updatedAt,
  });
  return client.request("PUT", `/docs/quotations/${randomUUID()}`, {
    number: `Q-2027-${client.user.quotePrefix}0042`,
    customerId: customer.id,
    items: "items" in fields ? undefined : await buildSampleItems(client),
    terms: "50% advance. Delivery in 2 to 3 weeks.",
    validUntil: "2099-01-31",
    updatedAt,
    ...fields,
  });
}

/** A development server's public address may be another one than the tests use. */
export function getLocalUrl(publicUrl: string, apiUrl = getApiUrl()): string {
  return apiUrl + new URL(publicUrl).pathname;
}

export async function createSharedQuotation(client: Client, fields = {}, customerName?: string) {
  let stored = await createDraft(client, fields, customerName);
  const { id, items } = stored;
  const link = await client.request("POST", "/share/quote", { quotationId: id });
  return {
    id,
    items,
    token: link.token as string,
    url: getLocalUrl(link.url),
    async saveChanges(changes: Partial<Quotation>): Promise<void> {
      const body = { ...stored, ...changes, updatedAt: new Date().toISOString() };
      stored = await client.request("PUT", `/docs/quotations/${id}`, body);
    },
    getEngagement: () => client.request("GET", `/engagement/${id}`),
    async getState(): Promise<Quotation["state"]> {
      const { quotations } = await client.request("GET", "/sync");
      return quotations.find((quotation: Quotation) => quotation.id === id).state;
    },
  };
}

export async function shareProducts(client: Client, modelNos: string[]): Promise<string> {
  const products = await Promise.all(modelNos.map(client.findProduct));
  const productIds = products.map(({ id }) => id);
  return getLocalUrl((await client.request("POST", "/share/lookbook", { productIds })).url);
}

/** Headless Chromium keeps every page visible, so the state is replaced. */
export async function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}
