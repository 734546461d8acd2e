import { createFakeBackend } from "@dev/fake-api/backend";
import { buildProduct, buildQuotation, MEMBER } from "@dev/fake-api/builders";
import {
  createBackendWithQuotation,
  getQuantity,
  setQuantity,
  startSyncedApp,
} from "@dev/headless/fakeApps";
import formatOneItems from "./formatOne.fixture.json";
import { decodeRecord, encodeRecord } from "./recordFormat";

function findKey(app, part) {
  return [...app.storage.items.keys()].find((key) => key.includes(part));
}

describe("the record format", () => {
  const migrations = [
    (value) => ({ ...value, addedInTwo: true }),
    (value, tableName) => ({ ...value, addedInThree: tableName }),
  ];

  it("applies every later migration in order", () => {
    expect(decodeRecord(encodeRecord({ id: "a" }, []), "writes", migrations)).toEqual({
      id: "a",
      addedInTwo: true,
      addedInThree: "writes",
    });
  });

  it("does not migrate a record in the current format", () => {
    const text = encodeRecord({ id: "a" }, migrations);

    expect(decodeRecord(text, "writes", migrations)).toEqual({ id: "a" });
  });

  it("refuses a record from a later release", () => {
    expect(() => decodeRecord(encodeRecord({}, migrations), "writes", [])).toThrow("format 3");
  });

  // The fixture is what format 1 stored. Never edit it: add a migration instead.
  it("opens and sends data that was stored in format 1", async () => {
    const app = await startSyncedApp();
    app.storage.items.clear();
    for (const [key, record] of Object.entries(formatOneItems)) {
      app.storage.items.set(`workspace/${MEMBER.id}/${key}`, JSON.stringify(record));
    }

    await app.restart();
    const { workspace } = app;

    expect(workspace.getCompany().name).toBe("Test Lighting");
    expect(workspace.getDocuments("products")).toMatchObject([{ modelNo: "LS-DL12" }]);
    expect(workspace.getLocalValue("recentSearches")).toEqual(["pendant"]);
    expect(workspace.getSyncStatus()).toMatchObject({
      pendingCount: 1,
      unreadableCount: 0,
      issues: [{ kind: "overwritten" }],
    });
    await workspace.syncNow();
    expect(app.api.backend.getDocuments("quotations")).toMatchObject([{ items: [{ qty: 4 }] }]);
  });
});

describe("an unreadable record", () => {
  it.each([
    ["truncated text", (app, key) => app.storage.items.set(key, '{"format":1,"val')],
    ["a wrong shape", (app, key) => app.storage.items.set(key, '{"format":1,"value":{}}')],
    ["a row that cannot be read", (app, key) => app.storage.unreadableKeys.add(key)],
  ])("with %s leaves the others and is fetched again", async (_name, damageRecord) => {
    const quotations = [buildQuotation(), buildQuotation()];
    const app = await startSyncedApp(createFakeBackend({ quotations }));
    damageRecord(app, findKey(app, quotations[0].id));

    await app.restart();
    expect(app.workspace.getDocuments("quotations")).toMatchObject([{ id: quotations[1].id }]);

    await app.workspace.syncNow();
    expect(app.workspace.getDocuments("quotations")).toHaveLength(2);
  });

  it("in the catalog is fetched again without duplicates", async () => {
    const products = Array.from({ length: 120 }, () => buildProduct());
    const app = await startSyncedApp(createFakeBackend({ products }));
    app.storage.items.set(findKey(app, "products/1"), "");

    await app.restart();
    await app.workspace.syncNow();
    await app.restart();

    expect(app.workspace.getDocuments("products")).toHaveLength(120);
  });

  it("in the queue is reported and stays on disk until it is discarded", async () => {
    const { backend, id } = createBackendWithQuotation();
    const app = await startSyncedApp(backend);
    await setQuantity(app, id, 2);
    const key = findKey(app, "writes/");
    app.storage.items.set(key, "damaged");

    await app.restart();
    await setQuantity(app, id, 3);

    expect(app.storage.items.get(key)).toBe("damaged");
    expect(app.workspace.getSyncStatus().unreadableCount).toBe(1);
    await app.workspace.discardUnreadableRecords();
    expect(app.workspace.getSyncStatus().unreadableCount).toBe(0);
    expect(getQuantity(app, id)).toBe(3);
  });
});

it("opens 20,000 products offline from values far below Android's row limit", async () => {
  const products = Array.from({ length: 19_999 }, () => buildProduct());
  const backend = createFakeBackend({
    products: [...products, buildProduct({ modelNo: "LS-DL12" })],
  });
  backend.syncPageSize = 5000;
  const app = await startSyncedApp(backend);
  app.api.setOnline(false);

  await app.restart();

  const stored = app.workspace.getDocuments("products");
  expect(stored).toHaveLength(20_000);
  expect(stored.filter(({ modelNo }) => modelNo.startsWith("LS-D"))).toHaveLength(1);
  const valueLengths = [...app.storage.items.values()].map((value) => value.length);
  expect(Math.max(...valueLengths)).toBeLessThan(100_000);
});
