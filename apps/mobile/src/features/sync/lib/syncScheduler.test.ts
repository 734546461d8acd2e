import {
  createBackendWithQuotation,
  getQuantity,
  setQuantity,
  startSyncedApp,
} from "@dev/headless/fakeApps";
import { ApiError } from "@/api/errors";

async function startScheduledApp(backend) {
  const app = await startSyncedApp(backend);
  app.workspace.startSyncing();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

function changeTermsWithoutEvent(backend, id) {
  jest.spyOn(backend, "emitEvent").mockImplementationOnce(() => undefined);
  backend.storeDocument("quotations", { ...backend.getDocument("quotations", id), terms: "New" });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("delivers an edit to a second device without being asked", async () => {
  const { backend, id } = createBackendWithQuotation();
  const [first, second] = [await startScheduledApp(backend), await startScheduledApp(backend)];

  await setQuantity(first, id, 5);
  await jest.advanceTimersByTimeAsync(250);

  expect(getQuantity(second, id)).toBe(5);
});

it("sends an offline edit when the network returns", async () => {
  const { backend, id } = createBackendWithQuotation();
  const app = await startScheduledApp(backend);
  app.conditions.setState({ isConnected: false });
  await setQuantity(app, id, 5);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.workspace.isOnline()).toBe(false);
  expect(backend.getDocument("quotations", id).items[0].qty).toBe(1);

  app.conditions.setState({ isConnected: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.getDocument("quotations", id).items[0].qty).toBe(5);
});

it("polls, so that a lost event only delays a change", async () => {
  const { backend, id } = createBackendWithQuotation();
  const app = await startScheduledApp(backend);
  changeTermsWithoutEvent(backend, id);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(app.workspace.getDocument("quotations", id).terms).toBe("New");
});

it("stays idle in the background and syncs on returning to the foreground", async () => {
  const { backend, id } = createBackendWithQuotation();
  const app = await startScheduledApp(backend);
  app.conditions.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(0);
  backend.storeDocument("quotations", { ...backend.getDocument("quotations", id), terms: "New" });
  await jest.advanceTimersByTimeAsync(120_000);
  expect(app.workspace.getDocument("quotations", id).terms).toBe("");

  app.conditions.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(app.workspace.getDocument("quotations", id).terms).toBe("New");
});

it("retries a failing write with a growing delay and no limit", async () => {
  const { backend, id } = createBackendWithQuotation();
  const app = await startScheduledApp(backend);
  const attemptTimes = [];
  jest.spyOn(Math, "random").mockReturnValue(1);
  app.api.sync.putDocument = async () => {
    attemptTimes.push(Date.now());
    throw new ApiError(503, "unavailable", "Try later.");
  };

  await setQuantity(app, id, 5);
  await jest.advanceTimersByTimeAsync(100_000);
  jest.restoreAllMocks();

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it("counts as offline while the server does not answer", async () => {
  const app = await startScheduledApp();
  app.api.setOnline(false);

  await app.workspace.syncNow();

  expect(app.workspace.isOnline()).toBe(false);
});

it("stops syncing when the workspace is closed", async () => {
  const app = await startScheduledApp();

  await app.workspace.close();

  expect(jest.getTimerCount()).toBe(0);
});
