import { buildQuotation } from "@dev/fake-api/builders";
import {
  buildItem,
  CUSTOMER,
  DOWNLIGHT,
  PENDANT,
  renderQuotationApp,
  SHARED_FIELDS,
} from "@dev/testing/quotationScreens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

async function openPicker(app, product = DOWNLIGHT) {
  act(() => router.navigate(`/sheet/add-to-quotation?productId=${product.id}`));
  await app.flushAsyncWork();
}

async function renderPicker(quotations = []) {
  const app = await renderQuotationApp("/catalog", { quotations });
  await openPicker(app);
  return app;
}

function buildRecentDraft(fields) {
  return buildQuotation({
    customerId: CUSTOMER.id,
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

describe("Add to quotation", () => {
  it("adds to the draft of the last hour in one tap, and returns to the catalog", async () => {
    const app = await renderPicker([buildRecentDraft()]);

    await app.press("Add 1 · ₹1,000");

    expect(screen.getByText("Added 1 to Lakeview Villa")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/catalog");
    expect(await app.getSyncedQuotations()).toMatchObject([{ grandTotal: 1180 }]);
  });

  it("preselects a new quotation when every draft is older", async () => {
    await renderPicker([buildQuotation()]);

    expect(screen.getByRole("radio", { name: /^New quotation/ })).toBeChecked();
  });

  it("starts a draft without a customer, with the typed quantity and room", async () => {
    const app = await renderPicker();

    await app.fill("Quantity", "24");
    await app.press("Kitchen");
    await app.press("Add 24 · ₹24,000");

    expect(await app.getSyncedQuotations()).toMatchObject([
      { customerId: null, items: [{ productId: DOWNLIGHT.id, qty: 24, room: "Kitchen" }] },
    ]);
  });

  it("uses the catalog price although an earlier quotation lowered it", async () => {
    const items = [buildItem(DOWNLIGHT, { unitPrice: 900 })];
    const app = await renderPicker([buildQuotation({ items })]);

    await app.press("Add 1 · ₹1,000");

    const subtotals = (await app.getSyncedQuotations()).map(({ subtotal }) => subtotal);
    expect(subtotals).toEqual([900, 1000]);
  });

  it("says how many of the light a draft already has", async () => {
    await renderPicker([buildRecentDraft({ items: [buildItem(DOWNLIGHT, { qty: 4 })] })]);

    expect(screen.getByRole("radio", { name: /has 4 of this light/ })).toBeChecked();
  });

  it("preselects the room of the previous product", async () => {
    const app = await renderPicker();
    await app.press("Kitchen");
    await app.press(/^Add 1/);

    await openPicker(app, PENDANT);

    expect(screen.getByRole("button", { name: "Kitchen" })).toBeSelected();
  });

  it("creates one draft with one light for five quick taps", async () => {
    const app = await renderPicker();

    const button = screen.getByRole("button", { name: /^Add 1/ });
    for (let tapCount = 0; tapCount < 5; tapCount += 1) fireEvent.press(button);

    expect(await app.getSyncedQuotations()).toMatchObject([{ items: [{ qty: 1 }] }]);
  });

  it("restores the quantity on Undo", async () => {
    const app = await renderPicker([
      buildRecentDraft({ items: [buildItem(DOWNLIGHT, { qty: 4 })] }),
    ]);
    await app.press(/^Add 1/);

    await app.press("Undo");

    expect(await app.getSyncedQuotations()).toMatchObject([{ items: [{ qty: 4 }] }]);
  });

  it("deletes the draft that it started on Undo", async () => {
    const app = await renderPicker();
    await app.press(/^Add 1/);

    await app.press("Undo");

    expect(await app.getSyncedQuotations()).toEqual([]);
  });

  it("opens the quotation on View", async () => {
    const draft = buildRecentDraft();
    const app = await renderPicker([draft]);
    await app.press(/^Add 1/);

    await app.press("View");

    expect(app.getPathname()).toBe(`/quotation/${draft.id}`);
  });

  it("adds to a sent quotation without changing what the client sees", async () => {
    const sent = buildRecentDraft({ ...SHARED_FIELDS, items: [buildItem(PENDANT)] });
    const app = await renderPicker([sent]);

    await app.press(/^Lakeview Villa/, "radio");
    await app.press(/^Add 1/);

    expect(screen.getByText("Added 1 to Lakeview Villa. Not saved yet.")).toBeOnTheScreen();
    expect((await app.getSyncedQuotations())[0].items).toHaveLength(1);
  });

  it("stays open with the reason when the quantity would pass 9999", async () => {
    const items = [buildItem(DOWNLIGHT, { qty: 9999 })];
    const app = await renderPicker([buildRecentDraft({ items })]);

    await app.press(/^Add 1/);

    expect(screen.getByText(/The most for one item is 9999/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/sheet/add-to-quotation");
  });
});
