import { buildCustomer, buildQuotation, MEMBER } from "@dev/fake-api/builders";
import { publishActivity, recordOpen } from "@dev/fake-api/engagement";
import { renderApp } from "@dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import { hideToast, showToast } from "@/components/overlay/toasts";

const MESSAGE = "Fern Court opened your quotation";
const customer = buildCustomer({ name: "Fern Court" });
const quotation = buildQuotation({ customerId: customer.id, state: "sent", shareToken: "token" });

async function renderSentQuotation(url: string) {
  const app = await renderApp(url, { customers: [customer], quotations: [quotation] });
  return { ...app, openLink: () => act(async () => recordOpen(app.backend, quotation.id)) };
}

it("announces an open on any screen and leads to the panel", async () => {
  const app = await renderSentQuotation("/catalog");

  await app.openLink();
  expect(screen.getByText(MESSAGE)).toBeVisible();
  await app.user.press(screen.getByRole("button", { name: "View" }));

  expect(app.getPathname()).toBe(`/quotation/${quotation.id}`);
});

it("closes an open sheet before it leads to the panel", async () => {
  const app = await renderSentQuotation(`/sheet/send/${quotation.id}`);

  await app.openLink();
  await app.user.press(screen.getByRole("button", { name: "View" }));
  await app.flushAsyncWork();

  expect(app.getPathname()).toBe(`/quotation/${quotation.id}`);
  expect(screen.queryByText("Send quotation", { includeHiddenElements: true })).toBeNull();
});

it.each([0, 5])("does not announce a heartbeat at %i seconds", async (seconds) => {
  const app = await renderSentQuotation("/catalog");
  const visit = await app.openLink();
  await act(async () => hideToast());

  await act(async () => publishActivity(app.backend, MEMBER.id, { ...visit, seconds }));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it("waits for a toast that offers Undo", async () => {
  const app = await renderSentQuotation("/catalog");
  await act(async () =>
    showToast({ message: "Removed", actions: [{ label: "Undo", onPress() {} }] }),
  );

  await app.openLink();
  expect(screen.getByRole("button", { name: "Undo" })).toBeVisible();

  await act(async () => hideToast());
  expect(screen.getByText(MESSAGE)).toBeVisible();
});

it("ends Viewing now after three missed heartbeats", async () => {
  const app = await renderSentQuotation("/quotations");
  await app.openLink();

  await act(() => jest.advanceTimersByTimeAsync(14_000));
  expect(screen.getByText("Viewing now")).toBeVisible();

  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(screen.queryByText("Viewing now")).toBeNull();
});

it("keeps Viewing now while a second visit is live", async () => {
  const app = await renderSentQuotation("/quotations");
  const firstVisit = await app.openLink();
  await app.openLink();

  await act(async () => publishActivity(app.backend, MEMBER.id, { ...firstVisit, isLive: false }));

  expect(screen.getByText("Viewing now")).toBeVisible();
});
