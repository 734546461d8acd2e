import { createFakeBackend } from "@dev/fake-api/backend";
import {
  buildBasket,
  buildProduct,
  buildQuotation,
  buildQuoteItem,
  MEMBER,
} from "@dev/fake-api/builders";
import {
  createBackendWithQuotation,
  getQuantity,
  setQuantity,
  setState,
  startSyncedApp,
} from "@dev/headless/fakeApps";
import { getErrorMessage } from "@/api/errors";

describe("editing a document", () => {
  it("survives a restart without a sync", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);

    await setQuantity(app, id, 7);
    await app.restart();

    expect(getQuantity(app, id)).toBe(7);
    expect(app.workspace.isPending("quotations", id)).toBe(true);
  });

  it("composes updates that start before the previous one is stored", async () => {
    const { workspace } = await startSyncedApp();
    const addProduct = (productId) =>
      workspace.upsertDocument("baskets", MEMBER.id, (basket = buildBasket()) => ({
        ...basket,
        productIds: [...basket.productIds, productId],
      }));

    await Promise.all(["a", "b", "c"].map(addProduct));

    expect(workspace.getDocument("baskets", MEMBER.id).productIds).toEqual(["a", "b", "c"]);
  });

  it("writes one storage key, however many documents there are", async () => {
    const quotations = Array.from({ length: 50 }, () =>
      buildQuotation({ items: [buildQuoteItem()] }),
    );
    const app = await startSyncedApp(createFakeBackend({ quotations }));
    app.storage.writtenKeys.length = 0;

    await setQuantity(app, quotations[0].id, 2);

    expect(app.storage.writtenKeys).toHaveLength(1);
  });

  it("sends successive unsent edits as one write", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);

    for (const qty of [2, 3, 4]) await setQuantity(app, id, qty);
    await app.workspace.syncNow();

    expect(backend.getDocument("quotations", id)).toMatchObject({
      version: 2,
      items: [{ qty: 4 }],
    });
  });

  it("queues nothing when the content is unchanged", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);

    await setQuantity(app, id, 1);

    expect(app.workspace.getSyncStatus().pendingCount).toBe(0);
  });

  it("leaves updatedAt alone when only the state changes", async () => {
    const { backend, id } = createBackendWithQuotation({ updatedAt: "2025-03-01T10:00:00.000Z" });
    const app = await startSyncedApp(backend);

    await setState(app, id, "won");
    await app.workspace.syncNow();

    expect(backend.getDocument("quotations", id)).toMatchObject({
      state: "won",
      updatedAt: "2025-03-01T10:00:00.000Z",
    });
  });

  it("keeps the state and the link when an older copy is saved", async () => {
    const { backend, id } = createBackendWithQuotation();
    const { workspace } = await startSyncedApp(backend);
    const olderCopy = workspace.getDocument("quotations", id);
    backend.storeDocument("quotations", { ...olderCopy, state: "viewed", shareToken: "token" });
    await workspace.syncNow();

    await workspace.saveDocument("quotations", { ...olderCopy, terms: "New terms" });

    expect(workspace.getDocument("quotations", id)).toMatchObject({
      terms: "New terms",
      state: "viewed",
      shareToken: "token",
    });
  });

  it("hides a deleted document but keeps its tombstone", async () => {
    const { backend, id } = createBackendWithQuotation();
    const { workspace } = await startSyncedApp(backend);

    await workspace.deleteDocument("quotations", id);

    expect(workspace.getDocuments("quotations")).toEqual([]);
    expect(workspace.getDeletedDocuments("quotations")).toMatchObject([{ id }]);
  });

  it("reports a full disk and does not show the edit", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    app.storage.remainingWriteCount = 0;

    const error = await setQuantity(app, id, 7).catch((reason) => reason);

    expect(getErrorMessage(error)).toContain("storage may be full");
    expect(getQuantity(app, id)).toBe(1);
  });

  it("refuses a document that Android could not read back", async () => {
    const { workspace } = await startSyncedApp();
    const specs = Array.from({ length: 4 }, () => ({ label: "विवरण", value: "क".repeat(500) }));
    const items = Array.from({ length: 400 }, () => buildQuoteItem({ specs }));

    await expect(workspace.saveDocument("quotations", buildQuotation({ items }))).rejects.toThrow(
      "too large to save",
    );
  });
});

describe("object identity", () => {
  it("keeps unchanged items through an edit and its sync", async () => {
    const items = [buildQuoteItem(), buildQuoteItem()];
    const { backend, id } = createBackendWithQuotation({ items });
    const { workspace } = await startSyncedApp(backend);
    const [, unchangedItem] = workspace.getDocument("quotations", id).items;

    await workspace.updateDocument("quotations", id, (quotation) => ({
      ...quotation,
      items: [{ ...quotation.items[0], qty: 5 }, quotation.items[1]],
    }));
    await workspace.syncNow();

    expect(workspace.getDocument("quotations", id).items[1]).toBe(unchangedItem);
  });

  it("keeps the product list while quotations change", async () => {
    const { backend, id } = createBackendWithQuotation();
    backend.storeDocument("products", buildProduct());
    const app = await startSyncedApp(backend);
    const products = app.workspace.getDocuments("products");

    await setQuantity(app, id, 2);
    await app.workspace.syncNow();

    expect(app.workspace.getDocuments("products")).toBe(products);
  });
});
