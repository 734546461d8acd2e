import {
  buildItem,
  DOWNLIGHT,
  renderEditor,
  renderQuotationApp,
  SHARED_FIELDS,
} from "@dev/testing/quotationScreens";
import { fireEvent, screen } from "@testing-library/react-native";

const INCREASE = "Increase quantity of Halo Downlight";

describe("Share link", () => {
  it("blocks a draft that has no items and keeps it a draft", async () => {
    const app = await renderEditor({ items: [] });

    await app.press("Share link");

    expect(screen.getByText("Add an item first")).toBeOnTheScreen();
    expect(await app.getSynced()).toMatchObject({ state: "draft", shareToken: null });
  });

  it("leads to the customer form when the customer is missing", async () => {
    const app = await renderEditor({ customerId: null });

    await app.press("Share link");
    await app.press("Add customer");

    expect(screen.getByRole("button", { name: "Save customer" })).toBeOnTheScreen();
  });

  it("asks about an item without a price and opens that item", async () => {
    const app = await renderEditor({ items: [buildItem(DOWNLIGHT, { unitPrice: 0 })] });

    await app.press("Share link");
    await app.press("Set price");

    expect(screen.getByLabelText("Unit price")).toHaveDisplayValue("0");
    expect(await app.getSynced()).toMatchObject({ state: "draft" });
  });

  it("shares an item without a price once the member confirms", async () => {
    const app = await renderEditor({ items: [buildItem(DOWNLIGHT, { unitPrice: 0 })] });

    await app.press("Share link");
    await app.press("Continue anyway");

    expect(await app.getSynced()).toMatchObject({ state: "sent" });
  });

  it("requests one link for five quick taps", async () => {
    const app = await renderEditor();
    const shareQuotation = jest.spyOn(app.api.sharing, "shareQuotation");

    const button = screen.getByRole("button", { name: "Share link" });
    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      fireEvent.press(button);
      await app.flushAsyncWork();
    }

    expect(shareQuotation).toHaveBeenCalledTimes(1);
    expect(screen.getAllByText("Send quotation", { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe("Export PDF", () => {
  it("exports a draft offline and marks it as sent on request", async () => {
    const app = await renderEditor();
    const shareFile = jest.spyOn(app.device.sharing, "shareFile");
    await app.setOnline(false);

    await app.press("Export PDF");
    await app.press("Mark as sent");
    await app.setOnline(true);

    expect(shareFile).toHaveBeenCalledTimes(1);
    expect(await app.getSynced()).toMatchObject({ state: "sent", shareToken: null });
  });

  it("keeps the draft when the member declines", async () => {
    const app = await renderEditor();

    await app.press("Export PDF");
    await app.press("Keep as draft");

    expect(await app.getSynced()).toMatchObject({ state: "draft" });
  });

  it("does not offer Mark as sent after a failed export", async () => {
    const app = await renderEditor();
    jest.spyOn(app.device.printer, "createPdf").mockRejectedValue(new Error("no printer"));

    await app.press("Export PDF");

    expect(screen.queryByRole("button", { name: "Mark as sent" })).toBeNull();
  });
});

describe("a shared quotation", () => {
  it("keeps edits from the client, also across a restart", async () => {
    const app = await renderEditor(SHARED_FIELDS);

    await app.press(INCREASE);
    await app.restart(app.url);

    expect(screen.getByLabelText("quantity of Halo Downlight")).toHaveDisplayValue("3");
    expect(screen.getByText("Client sees ₹2,360.00")).toBeOnTheScreen();
    expect((await app.getSynced()).items).toMatchObject([{ qty: 2 }]);
  });

  it("updates the same link on Save and update link", async () => {
    const app = await renderEditor(SHARED_FIELDS);
    await app.press(INCREASE);

    await app.press("Save and update link");

    expect(await app.getSynced()).toMatchObject({ ...SHARED_FIELDS, grandTotal: 3540 });
    expect(screen.getByRole("button", { name: "Share link" })).toBeOnTheScreen();
  });

  it("returns to the saved version on Discard", async () => {
    const app = await renderEditor(SHARED_FIELDS);
    await app.press(INCREASE);

    await app.press("Discard");
    await app.press("Discard changes");

    expect(screen.getByLabelText("quantity of Halo Downlight")).toHaveDisplayValue("2");
  });

  it("cannot be saved without items", async () => {
    const app = await renderEditor(SHARED_FIELDS);
    await app.press("Edit Halo Downlight");
    await app.press("Remove");

    await app.press("Save and update link");

    expect(screen.getByText("Add an item first")).toBeOnTheScreen();
    expect((await app.getSynced()).items).toHaveLength(1);
  });

  it("asks to save its edits before it is shared again", async () => {
    const app = await renderEditor(SHARED_FIELDS);
    await app.press(INCREASE);

    await app.selectMenuAction("Share link");

    expect(screen.getByText("Save your changes first?")).toBeOnTheScreen();
    expect(app.getPathname()).toBe(app.url);
  });

  it("switches to the Engagement tab", async () => {
    const app = await renderEditor(SHARED_FIELDS);

    await app.press("Engagement", "tab");

    expect(screen.getByText("Opens")).toBeOnTheScreen();
  });
});

describe("states", () => {
  it("marks a quotation as won offline, and syncs it later", async () => {
    const app = await renderEditor(SHARED_FIELDS);
    await app.setOnline(false);

    await app.selectMenuAction("Mark as won");
    expect(screen.getByText(`${app.quotation.number} · Won`)).toBeOnTheScreen();
    await app.setOnline(true);

    expect(await app.getSynced()).toMatchObject({ state: "won" });
  });

  it("reverts a lost quotation to sent", async () => {
    const app = await renderEditor({ ...SHARED_FIELDS, state: "lost" });

    await app.selectMenuAction("Revert to sent");

    expect(await app.getSynced()).toMatchObject({ state: "sent" });
  });

  it("asks before a draft leaves the draft state", async () => {
    const app = await renderEditor();

    await app.selectMenuAction("Mark as lost");
    await app.press("Cancel");

    expect(await app.getSynced()).toMatchObject({ state: "draft" });
  });

  it("deletes a draft after confirmation", async () => {
    const app = await renderEditor();

    await app.selectMenuAction("Delete draft");
    await app.press("Delete");

    expect(await app.getSyncedQuotations()).toEqual([]);
    expect(app.getPathname()).not.toBe(app.url);
  });

  it("does not offer to delete a sent quotation", async () => {
    const app = await renderEditor({ state: "sent" });

    await app.press("More actions");

    expect(screen.getByRole("button", { name: "Mark as lost" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete draft" })).toBeNull();
  });

  it("opens the duplicate of a viewed quotation as a draft", async () => {
    const app = await renderEditor(SHARED_FIELDS);

    await app.selectMenuAction("Duplicate");

    const draft = (await app.getSyncedQuotations()).find(({ state }) => state === "draft");
    expect(app.getPathname()).toBe(`/quotation/${draft.id}`);
  });

  it("explains a quotation that is not on this phone", async () => {
    await renderQuotationApp("/quotation/unknown");

    expect(screen.getByText("Quotation not found")).toBeOnTheScreen();
  });
});

describe("validity and terms", () => {
  it("keeps 31 January after three restarts", async () => {
    const app = await renderEditor({ validUntil: "2099-01-10" });
    await app.press(/^Valid until/);
    await app.press("31 Jan 2099");
    await app.press("Done");

    for (let restartCount = 0; restartCount < 3; restartCount += 1) {
      await app.press(INCREASE);
      await app.restart(app.url);
    }

    expect(screen.getByRole("button", { name: "Valid until, 31 Jan 2099" })).toBeOnTheScreen();
    expect(await app.getSynced()).toMatchObject({ validUntil: "2099-01-31" });
  });

  it("offers to extend an expired quotation", async () => {
    const app = await renderEditor({ validUntil: "2025-01-31" });

    await app.press("Extend");
    await app.press("15 days");
    await app.press("Done");

    expect(screen.queryByText(/Expired/)).toBeNull();
  });

  it("saves terms as they are typed", async () => {
    const app = await renderEditor();

    await app.press(/^Terms/);
    await app.fill("Terms for this quotation", "Net 30");

    expect(await app.getSynced()).toMatchObject({ terms: "Net 30" });
  });

  it("restores the company's terms", async () => {
    const app = await renderEditor({ terms: "Net 30" });

    await app.press(/^Terms/);
    await app.press("Use company terms");

    expect(await app.getSynced()).toMatchObject({ terms: "50% advance with the order." });
  });
});
