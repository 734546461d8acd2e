import { buildCustomer, buildProduct, buildQuotation } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import type { Quotation, QuoteItem } from "@/api/types";
import { createItemFromProduct } from "@/features/quotations/lib/items";

export const DOWNLIGHT = buildProduct({ name: "Halo Downlight", modelNo: "LS-DL12", price: 1000 });
export const PENDANT = buildProduct({ name: "Kupol Pendant", modelNo: "HS-PD40", price: 12_500 });
export const CUSTOMER = buildCustomer({ name: "Lakeview Villa", phone: "+91 98765 43210" });

export const SHARED_FIELDS = {
  state: "viewed",
  shareToken: "a-token-of-22-characters",
  sentAt: "2025-01-07T05:30:00.000Z",
  firstOpenedAt: "2025-01-08T05:30:00.000Z",
  lastOpenedAt: "2025-01-08T05:30:00.000Z",
  openCount: 1,
} as const;

export function buildItem(product = DOWNLIGHT, overrides: Partial<QuoteItem> = {}): QuoteItem {
  return { ...createItemFromProduct(crypto.randomUUID(), product), ...overrides };
}

type AppOptions = Parameters<typeof renderApp>[1];

/** Renders the app with two products and a customer, and adds the steps that these tests repeat. */
export async function renderQuotationApp(url: string, options: AppOptions = {}) {
  const app = await renderApp(url, {
    products: [DOWNLIGHT, PENDANT],
    customers: [CUSTOMER],
    ...options,
  });
  return {
    ...app,
    async press(name: string | RegExp, role = "button"): Promise<void> {
      await app.user.press(screen.getByRole(role, { name }));
      await app.flushAsyncWork();
    },
    /** Replaces the field's text, one key at a time. */
    async fill(label: string, text: string): Promise<void> {
      fireEvent.changeText(screen.getByLabelText(label), "");
      await app.user.type(screen.getByLabelText(label), text, { skipBlur: true });
      await app.flushAsyncWork();
    },
    /** Waits for the write queue's debounce, then returns what the server holds. */
    async getSyncedQuotations(): Promise<Quotation[]> {
      for (let round = 0; round < 4; round += 1) await app.flushAsyncWork();
      return app.backend.getDocuments("quotations").filter(({ deleted }) => !deleted);
    },
  };
}

/** Opens a draft of two downlights for CUSTOMER, unless `overrides` says otherwise. */
export async function renderEditor(overrides: Partial<Quotation> = {}, options: AppOptions = {}) {
  const quotation = buildQuotation({
    customerId: CUSTOMER.id,
    items: [buildItem(DOWNLIGHT, { qty: 2 })],
    ...overrides,
  });
  const url = `/quotation/${quotation.id}`;
  const app = await renderQuotationApp(url, { quotations: [quotation], ...options });
  return {
    ...app,
    url,
    quotation,
    async getSynced(): Promise<Quotation | undefined> {
      return (await app.getSyncedQuotations()).find(({ id }) => id === quotation.id);
    },
    async selectMenuAction(name: string): Promise<void> {
      await app.press("More actions");
      await app.press(name);
    },
  };
}
