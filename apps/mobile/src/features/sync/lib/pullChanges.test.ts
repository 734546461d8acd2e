import { createFakeBackend } from "@dev/fake-api/backend";
import { buildCustomer, buildProduct, buildQuotation, OTHER_MEMBER } from "@dev/fake-api/builders";
import {
  createBackendWithQuotation,
  getQuantity,
  setQuantity,
  setState,
  startSyncedApp,
} from "@dev/headless/fakeApps";

function transferQuotation(backend, id) {
  const quotation = backend.getDocument("quotations", id);
  const { revision } = backend.storeDocument("quotations", {
    ...quotation,
    ownerId: OTHER_MEMBER.id,
  });
  backend.removals.push({ ownerId: quotation.ownerId, type: "quotations", id, revision });
}

describe("pulling changes", () => {
  it("removes a deleted product, also after a restart", async () => {
    const [deleted, kept] = [buildProduct(), buildProduct()];
    const app = await startSyncedApp(createFakeBackend({ products: [deleted, kept] }));
    app.api.backend.storeDocument("products", { ...deleted, deleted: true });

    await app.workspace.syncNow();
    await app.restart();

    expect(app.workspace.getDocuments("products")).toMatchObject([{ id: kept.id }]);
  });

  it("writes one shard and the cursor when one product changes", async () => {
    const products = Array.from({ length: 300 }, () => buildProduct());
    const app = await startSyncedApp(createFakeBackend({ products }));
    app.api.backend.storeDocument("products", { ...products[120], price: 5 });
    app.storage.writtenKeys.length = 0;

    await app.workspace.syncNow();

    expect(app.workspace.getDocument("products", products[120].id).price).toBe(5);
    expect(app.storage.writtenKeys).toHaveLength(2);
  });

  it("drops a quotation that was transferred to a colleague", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    transferQuotation(backend, id);

    await app.workspace.syncNow();

    expect(app.workspace.getDocuments("quotations")).toEqual([]);
  });

  it("keeps an unsent edit of a transferred quotation as a rejected write", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    await setQuantity(app, id, 6);
    transferQuotation(backend, id);

    await app.workspace.syncNow();

    expect(getQuantity(app, id)).toBe(6);
    expect(app.workspace.getSyncStatus().issues).toMatchObject([{ kind: "rejected" }]);
  });
});

describe("after the server is restored from a backup", () => {
  it("sends a quotation and its customer that the backup lacks", async () => {
    const { api, workspace } = await startSyncedApp();
    const restoreBackup = api.backend.createBackup();
    const customer = await workspace.saveDocument("customers", buildCustomer());
    const { id } = await workspace.saveDocument(
      "quotations",
      buildQuotation({ customerId: customer.id }),
    );
    await workspace.syncNow();

    restoreBackup();
    await workspace.syncNow();

    expect(api.backend.getDocument("quotations", id).customerId).toBe(customer.id);
    expect(workspace.getSyncStatus()).toMatchObject({ pendingCount: 0, issues: [] });
  });

  it("sends newer content and a newer state", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    const restoreBackup = backend.createBackup();
    await setQuantity(app, id, 6);
    await setState(app, id, "won");
    await app.workspace.syncNow();

    restoreBackup();
    await app.workspace.syncNow();

    expect(backend.getDocument("quotations", id)).toMatchObject({
      items: [{ qty: 6 }],
      state: "won",
    });
  });

  it("does not let a shared quotation become a draft again", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    const restoreBackup = backend.createBackup();
    const draft = backend.getDocument("quotations", id);
    backend.storeDocument("quotations", {
      ...draft,
      state: "sent",
      sentAt: "2025-02-01T00:00:00.000Z",
    });
    await app.workspace.syncNow();

    restoreBackup();
    await app.workspace.syncNow();

    expect(backend.getDocument("quotations", id).state).toBe("sent");
  });

  it("keeps a shared quotation sent when its queued edit reaches the backup first", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    const restoreBackup = backend.createBackup();
    await app.api.sharing.shareQuotation(id);
    await app.workspace.syncNow();
    await setQuantity(app, id, 6);

    restoreBackup();
    await app.workspace.syncNow();

    expect(backend.getDocument("quotations", id)).toMatchObject({
      items: [{ qty: 6 }],
      state: "sent",
    });
    expect(app.workspace.getSyncStatus()).toMatchObject({ pendingCount: 0, issues: [] });
  });

  it("sends a queued quotation whose customer the backup lacks", async () => {
    const { api, workspace } = await startSyncedApp();
    const restoreBackup = api.backend.createBackup();
    const customer = await workspace.saveDocument("customers", buildCustomer());
    await workspace.syncNow();
    await workspace.saveDocument("quotations", buildQuotation({ customerId: customer.id }));

    restoreBackup();
    await workspace.syncNow();

    expect(api.backend.getDocuments("quotations")).toHaveLength(1);
  });

  it("sends nothing that the backup already holds", async () => {
    const { backend } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    const putDocument = jest.spyOn(app.api.sync, "putDocument");

    backend.createBackup()();
    await app.workspace.syncNow();

    expect(putDocument).not.toHaveBeenCalled();
  });

  it("drops products that the backup lacks", async () => {
    const { api, workspace } = await startSyncedApp();
    const restoreBackup = api.backend.createBackup();
    api.backend.storeDocument("products", buildProduct());
    await workspace.syncNow();

    restoreBackup();
    await workspace.syncNow();

    expect(workspace.getDocuments("products")).toEqual([]);
  });

  it.each(Array.from({ length: 14 }, (_, index) => index))(
    "loses nothing when the app stops after %i storage writes",
    async (writeCount) => {
      const { backend, id } = createBackendWithQuotation();
      backend.syncPageSize = 1;
      const app = await startSyncedApp(backend);
      const restoreBackup = backend.createBackup();
      await setQuantity(app, id, 6);
      await app.workspace.saveDocument("quotations", buildQuotation());
      await app.workspace.syncNow();

      restoreBackup();
      app.storage.remainingWriteCount = writeCount;
      await app.workspace.syncNow();
      await app.restart();
      await app.workspace.syncNow();

      expect(backend.getDocuments("quotations")).toHaveLength(2);
      expect(backend.getDocument("quotations", id).items[0].qty).toBe(6);
      expect(getQuantity(app, id)).toBe(6);
    },
  );
});
