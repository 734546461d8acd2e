import { createFakeBackend } from "@dev/fake-api/backend";
import { buildProduct, buildQuotation, buildQuoteItem, MEMBER } from "@dev/fake-api/builders";
import { setQuantity, startSyncedApp } from "@dev/headless/fakeApps";
import { act, renderHook } from "@testing-library/react-native";
import { useDocument } from "./useDocument";
import { useDocuments } from "./useDocuments";
import { useIsPending } from "./useIsPending";
import { useLocalValue } from "./useLocalValue";
import { useServerEvent } from "./useServerEvent";
import { WorkspaceContext } from "./useWorkspace";

const [first, second] = [1, 2].map(() => buildQuotation({ items: [buildQuoteItem()] }));

async function renderInWorkspace(useHook) {
  const backend = createFakeBackend({ quotations: [first, second], products: [buildProduct()] });
  const app = await startSyncedApp(backend);
  const onRender = jest.fn(useHook);
  const { result } = renderHook(onRender, {
    wrapper: ({ children }) => (
      <WorkspaceContext value={app.workspace}>{children}</WorkspaceContext>
    ),
  });
  return { app, backend, onRender, result };
}

it("useDocument renders again only when its own document changes", async () => {
  const { app, onRender, result } = await renderInWorkspace(() =>
    useDocument("quotations", first.id),
  );

  await act(() => setQuantity(app, second.id, 5));
  await act(() => app.workspace.syncNow());
  expect(onRender).toHaveBeenCalledTimes(1);

  await act(() => setQuantity(app, first.id, 5));
  expect(result.current.items[0].qty).toBe(5);
});

it("useDocuments does not render again for another type", async () => {
  const { app, onRender } = await renderInWorkspace(() => useDocuments("products"));

  await act(() => setQuantity(app, first.id, 5));
  await act(() => app.workspace.syncNow());

  expect(onRender).toHaveBeenCalledTimes(1);
});

it("useIsPending is true from an edit until its sync", async () => {
  const { app, result } = await renderInWorkspace(() => useIsPending("quotations", first.id));

  await act(() => setQuantity(app, first.id, 5));
  expect(result.current).toBe(true);

  await act(() => app.workspace.syncNow());
  expect(result.current).toBe(false);
});

it("useLocalValue composes rapid updates, starting from the default", async () => {
  const { result } = await renderInWorkspace(() => useLocalValue("count", 10));
  const [, setCount] = result.current;

  await act(() => Promise.all([1, 2].map((step) => setCount((count) => count + step))));

  expect(result.current[0]).toBe(13);
});

it("useServerEvent receives only events with its name", async () => {
  const handler = jest.fn();
  const { app, backend } = await renderInWorkspace(() => useServerEvent("engagement", handler));
  app.workspace.startSyncing();

  backend.emitEvent(MEMBER.id, "sync");
  backend.emitEvent(MEMBER.id, "engagement", { kind: "open" });
  await app.stop();

  expect(handler.mock.calls).toEqual([[{ kind: "open" }]]);
});
