import { createFakeBackend } from "@dev/fake-api/backend";
import {
  buildCustomer,
  buildProduct,
  buildQuotation,
  buildQuoteItem,
  MEMBER,
  TEST_PASSWORD,
} from "@dev/fake-api/builders";
import { createFakeApi } from "@dev/fake-api/createFakeApi";
import {
  createBackendWithQuotation,
  getQuantity,
  setQuantity,
  startSyncedApp,
} from "@dev/headless/fakeApps";
import { HeadlessApp } from "@dev/headless/headlessApp";
import { ApiError, createTimeoutError } from "@/api/errors";

describe("a rejected write", () => {
  async function startWithRejectedEdit() {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    await setQuantity(app, id, 0);
    await app.workspace.syncNow();
    return { app, backend, id };
  }

  it("does not block the next write, and shows in the sync status", async () => {
    const { api, workspace } = await startSyncedApp();
    const invalid = buildQuotation({
      number: "Q-2027-SM0001",
      items: [buildQuoteItem({ qty: 0 })],
    });
    const valid = buildQuotation();
    await workspace.saveDocument("quotations", invalid);
    await workspace.saveDocument("quotations", valid);

    await workspace.syncNow();

    expect(api.backend.getDocuments("quotations")).toMatchObject([{ id: valid.id }]);
    expect(workspace.getSyncStatus()).toMatchObject({
      pendingCount: 0,
      issues: [
        {
          kind: "rejected",
          label: "Q-2027-SM0001",
          message: "Quantity must be between 1 and 9999.",
        },
      ],
    });
  });

  it("keeps its content through a restart", async () => {
    const { app, id } = await startWithRejectedEdit();

    await app.restart();

    expect(getQuantity(app, id)).toBe(0);
  });

  it("is sent again once it is corrected", async () => {
    const { app, backend, id } = await startWithRejectedEdit();

    await setQuantity(app, id, 4);
    await app.workspace.syncNow();

    expect(backend.getDocument("quotations", id).items[0].qty).toBe(4);
    expect(app.workspace.getSyncStatus().issues).toEqual([]);
  });

  it("gives way to the server's copy when it is dismissed", async () => {
    const { app, id } = await startWithRejectedEdit();

    await app.workspace.dismissIssue(app.workspace.getSyncStatus().issues[0].id);

    expect(getQuantity(app, id)).toBe(1);
  });

  it("can be retried", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    await setQuantity(app, id, 4);
    app.api.failNext("sync.putDocument", new ApiError(403, "forbidden", "Not allowed."));
    await app.workspace.syncNow();

    await app.workspace.retryIssue(app.workspace.getSyncStatus().issues[0].id);
    await app.workspace.syncNow();

    expect(backend.getDocument("quotations", id).items[0].qty).toBe(4);
  });
});

describe("a failing write", () => {
  it.each([0, 429, 500, 503])("stays queued after status %i", async (status) => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    await setQuantity(app, id, 4);
    app.api.failNext("sync.putDocument", new ApiError(status, "failure", "Try later."));

    await app.workspace.syncNow();

    expect(app.workspace.getSyncStatus()).toMatchObject({
      pendingCount: 1,
      issues: [],
      errorMessage: "Try later.",
    });
  });

  it("does not block an unrelated write by timing out every time", async () => {
    const { api, workspace } = await startSyncedApp();
    const [slow, other] = [buildQuotation(), buildQuotation()];
    const { putDocument } = api.sync;
    api.sync.putDocument = (type, document, writeId) =>
      document.id === slow.id
        ? Promise.reject(createTimeoutError())
        : putDocument(type, document, writeId);
    await workspace.saveDocument("quotations", slow);
    await workspace.saveDocument("quotations", other);

    await workspace.syncNow();
    await workspace.syncNow();

    expect(api.backend.getDocuments("quotations")).toMatchObject([{ id: other.id }]);
  });

  it("holds back the quotation of a customer that the server lacks", async () => {
    const { api, workspace } = await startSyncedApp();
    const customer = buildCustomer();
    await workspace.saveDocument("quotations", buildQuotation({ customerId: customer.id }));
    await workspace.saveDocument("customers", customer);
    api.failNext("sync.putDocument", new ApiError(500, "internal_error", "Try later."));

    await workspace.syncNow();
    expect(workspace.getSyncStatus()).toMatchObject({ pendingCount: 2, issues: [] });

    await workspace.syncNow();
    expect(api.backend.getDocuments("quotations")).toMatchObject([{ customerId: customer.id }]);
  });
});

describe("flushDocument", () => {
  it("sends the customer and the quotation", async () => {
    const { api, workspace } = await startSyncedApp();
    const customer = buildCustomer();
    const quotation = buildQuotation({ customerId: customer.id });
    void workspace.saveDocument("customers", customer);
    void workspace.saveDocument("quotations", quotation);

    await workspace.flushDocument("quotations", quotation.id);

    expect(api.backend.getDocument("quotations", quotation.id).customerId).toBe(customer.id);
  });

  it("sends an edit of the customer when the quotation itself has none", async () => {
    const { backend, id } = createBackendWithQuotation();
    const { workspace } = await startSyncedApp(backend);
    const [customer] = workspace.getDocuments("customers");
    await workspace.saveDocument("customers", { ...customer, name: "Corrected name" });

    await workspace.flushDocument("quotations", id);

    expect(backend.getDocument("customers", customer.id).name).toBe("Corrected name");
  });

  it("rejects with a connection error when offline", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    await setQuantity(app, id, 4);
    app.api.setOnline(false);

    await expect(app.workspace.flushDocument("quotations", id)).rejects.toMatchObject({
      status: 0,
    });
  });

  it("rejects with the server's reason when the write is refused", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    await setQuantity(app, id, 0);

    await expect(app.workspace.flushDocument("quotations", id)).rejects.toThrow(
      "Quantity must be between 1 and 9999.",
    );
  });
});

describe("the first sync", () => {
  async function signInWithPagedCatalog() {
    const backend = createFakeBackend({
      products: Array.from({ length: 5 }, () => buildProduct()),
    });
    backend.syncPageSize = 2;
    const app = new HeadlessApp(createFakeApi(backend));
    await app.signIn(MEMBER.email, TEST_PASSWORD);
    return app;
  }

  it("reports progress after each page", async () => {
    const { workspace } = await signInWithPagedCatalog();
    const receivedCounts = new Set();
    workspace.subscribe(() =>
      receivedCounts.add(workspace.getSyncStatus().firstSync?.receivedCount),
    );

    await workspace.syncNow();

    expect([...receivedCounts]).toEqual([0, 2, 4, undefined]);
    expect(workspace.getDocuments("products")).toHaveLength(5);
  });

  it("continues from the last stored page after a restart", async () => {
    const app = await signInWithPagedCatalog();
    app.storage.remainingWriteCount = 3;
    await app.workspace.syncNow();
    await app.restart();
    const getChanges = jest.spyOn(app.api.sync, "getChanges");

    await app.workspace.syncNow();

    expect(getChanges).toHaveBeenCalledTimes(2);
    expect(app.workspace.getDocuments("products")).toHaveLength(5);
  });

  it("reports a full disk", async () => {
    const app = await signInWithPagedCatalog();
    app.storage.remainingWriteCount = 0;

    await app.workspace.syncNow();

    expect(app.workspace.getSyncStatus().errorMessage).toContain("storage may be full");
  });
});
