import { createFakeBackend } from "@dev/fake-api/backend";
import { buildQuotation } from "@dev/fake-api/builders";
import {
  createBackendWithQuotation,
  getQuantity,
  loseNextReply,
  setQuantity,
  setState,
  startSyncedApp,
} from "@dev/headless/fakeApps";

const DAY_MS = 86_400_000;

async function startTwoApps(overrides = {}) {
  const { backend, id } = createBackendWithQuotation(overrides);
  return {
    backend,
    id,
    first: await startSyncedApp(backend),
    second: await startSyncedApp(backend),
  };
}

async function syncInOrder(...apps) {
  for (const app of apps) {
    jest.advanceTimersByTime(1000);
    await app.workspace.syncNow();
  }
}

function getEarlierQuantities(backend, id) {
  return (backend.versionsByQuotationId.get(id) ?? []).map(({ items }) => items[0].qty);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("two devices that edit one quotation", () => {
  it("keeps the later edit, and the earlier one as an earlier version", async () => {
    const { backend, id, first, second } = await startTwoApps();
    await setQuantity(first, id, 2);
    jest.advanceTimersByTime(1000);
    await setQuantity(second, id, 3);

    await syncInOrder(second, first);

    expect(getQuantity(first, id)).toBe(3);
    expect(getEarlierQuantities(backend, id)).toEqual([2]);
    expect(first.workspace.getSyncStatus().issues).toMatchObject([
      { kind: "overwritten", documentId: id, message: expect.stringContaining("replaced yours") },
    ]);
  });

  it("detects the conflict after several edits were combined", async () => {
    const { backend, id, first, second } = await startTwoApps();
    await setQuantity(first, id, 2);
    await syncInOrder(first);
    for (const qty of [3, 4]) await setQuantity(second, id, qty);
    jest.advanceTimersByTime(5000);
    await setQuantity(second, id, 5);

    await syncInOrder(second);

    expect(getEarlierQuantities(backend, id)).toEqual([2]);
    expect(second.workspace.getSyncStatus().issues[0].message).toContain("Your change replaced");
  });

  it("orders edits by the server's clock when a device's clock is a day behind", async () => {
    const { id, first, second } = await startTwoApps();
    second.clockSkewMs = -DAY_MS;
    await syncInOrder(second);
    jest.advanceTimersByTime(1000);
    await setQuantity(first, id, 2);
    jest.advanceTimersByTime(1000);
    await setQuantity(second, id, 3);

    await syncInOrder(second, first);

    expect(getQuantity(first, id)).toBe(3);
  });

  it("keeps the clock's offset when the app is suspended during a sync", async () => {
    const { api, workspace } = await startSyncedApp();
    const { getChanges } = api.sync;
    api.sync.getChanges = async (cursor) => {
      const page = await getChanges(cursor);
      jest.advanceTimersByTime(DAY_MS);
      return page;
    };

    await workspace.syncNow();

    expect(workspace.getNow()).toEqual(new Date());
  });

  it("keeps the link and the viewed state under a stale draft's edit", async () => {
    const { backend, id, first } = await startTwoApps();
    const draft = backend.getDocument("quotations", id);
    backend.storeDocument("quotations", { ...draft, state: "viewed", shareToken: "token" });
    await setQuantity(first, id, 9);

    await syncInOrder(first);

    expect(first.workspace.getDocument("quotations", id)).toMatchObject({
      items: [{ qty: 9 }],
      state: "viewed",
      shareToken: "token",
    });
  });

  it("stays won under an edit of the sent copy", async () => {
    const { id, first, second } = await startTwoApps({ state: "sent" });
    await setState(first, id, "won");
    await setQuantity(second, id, 9);

    await syncInOrder(first, second, first);

    expect(first.workspace.getDocument("quotations", id)).toMatchObject({
      items: [{ qty: 9 }],
      state: "won",
    });
  });

  it("reports no conflict when a stale copy is only marked won", async () => {
    const { backend, id, first, second } = await startTwoApps({ state: "sent" });
    await setQuantity(first, id, 9);
    await setState(second, id, "won");

    await syncInOrder(first, second);

    expect(backend.getDocument("quotations", id)).toMatchObject({
      items: [{ qty: 9 }],
      state: "won",
    });
    expect(second.workspace.getSyncStatus().issues).toEqual([]);
  });

  it("shows a sent quotation again after a stale delete is refused", async () => {
    const { id, first, second } = await startTwoApps();
    await setState(first, id, "sent");
    await second.workspace.deleteDocument("quotations", id);

    await syncInOrder(first, second);

    expect(second.workspace.getDocument("quotations", id).state).toBe("sent");
    expect(second.workspace.getSyncStatus().issues).toMatchObject([{ kind: "rejected" }]);
  });

  it("does not let a pull replace a pending edit", async () => {
    const { id, first, second } = await startTwoApps();
    await setQuantity(first, id, 2);
    await syncInOrder(first);
    await setQuantity(second, id, 3);
    second.api.failNext("sync.putDocument", new Error("Unavailable"));

    await syncInOrder(second);

    expect(getQuantity(second, id)).toBe(3);
  });

  it("keeps both quotations when the devices choose the same number", async () => {
    const backend = createFakeBackend();
    const apps = [await startSyncedApp(backend), await startSyncedApp(backend)];
    for (const { workspace } of apps) {
      await workspace.saveDocument("quotations", buildQuotation({ number: "Q-2027-SM0007" }));
    }

    await syncInOrder(...apps);

    const numbers = apps[1].workspace.getDocuments("quotations").map(({ number }) => number);
    expect(numbers.sort()).toEqual(["Q-2027-SM0007", "Q-2027-SM0007-2"]);
  });
});

describe("one device", () => {
  it("creates one quotation when the reply is lost and the write is repeated", async () => {
    const app = await startSyncedApp();
    await app.workspace.saveDocument("quotations", buildQuotation({ number: "Q-2027-SM0001" }));
    loseNextReply(app);

    await syncInOrder(app, app);

    expect(app.api.backend.getDocuments("quotations")).toMatchObject([
      { number: "Q-2027-SM0001", version: 1 },
    ]);
    expect(app.workspace.getSyncStatus().pendingCount).toBe(0);
  });

  it("does not conflict with itself after a lost reply and a restart", async () => {
    const { backend, id, first } = await startTwoApps();
    await setQuantity(first, id, 2);
    loseNextReply(first);
    await syncInOrder(first);
    await first.restart();
    await setQuantity(first, id, 3);

    await syncInOrder(first);

    expect(backend.getDocument("quotations", id).items[0].qty).toBe(3);
    expect(getEarlierQuantities(backend, id)).toEqual([]);
  });

  it("keeps an edit that is made while the previous one is being sent", async () => {
    const { backend, id, first } = await startTwoApps();
    await setQuantity(first, id, 2);
    const { putDocument } = first.api.sync;
    jest.spyOn(first.api.sync, "putDocument").mockImplementationOnce(async (...parameters) => {
      await setQuantity(first, id, 3);
      return putDocument(...parameters);
    });

    await syncInOrder(first, first);

    expect(backend.getDocument("quotations", id).items[0].qty).toBe(3);
    expect(first.workspace.getSyncStatus().issues).toEqual([]);
  });

  it("hides a conflict notice when it is dismissed", async () => {
    const { id, first, second } = await startTwoApps();
    await setQuantity(first, id, 2);
    await setQuantity(second, id, 3);
    await syncInOrder(first, second);

    await second.workspace.dismissIssue(second.workspace.getSyncStatus().issues[0].id);

    expect(second.workspace.getSyncStatus().issues).toEqual([]);
  });
});
