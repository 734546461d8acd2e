import { createFakeBackend } from "@dev/fake-api/backend";
import {
  ADMIN,
  buildCustomer,
  buildProduct,
  buildQuotation,
  buildQuoteItem,
  MEMBER,
} from "@dev/fake-api/builders";
import { createFakeApi } from "@dev/fake-api/createFakeApi";
import { getEngagementState, publishActivity, recordOpen } from "@dev/fake-api/engagement";
import { renderApp } from "@dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import type { Engagement } from "@/api/engagement";
import { ApiError } from "@/api/errors";
import type { Quotation } from "@/api/types";

const SHARED_AT = "2025-01-06T06:00:00.000Z";
const SENT = { state: "sent", shareToken: "token", sentAt: SHARED_AT } as const;
const VIEWED = {
  ...SENT,
  state: "viewed",
  openCount: 4,
  firstOpenedAt: SHARED_AT,
  lastOpenedAt: SHARED_AT,
} as const;

const product = buildProduct({ name: "Orbit Chandelier" });
const customer = buildCustomer({ name: "Lakeview Villa", phone: "098765-43210" });

function buildItem(overrides: Partial<Engagement["items"][number]>): Engagement["items"][number] {
  const defaults = { productId: null, room: null, imageUrl: null, viewCount: 0, seconds: 0 };
  return { ...defaults, itemId: buildQuoteItem().id, name: "Halo", isRemoved: false, ...overrides };
}

function arrangeQuotation(fields: Partial<Quotation>, figures: Partial<Engagement> = {}) {
  const quotation = buildQuotation({
    number: "Q-2025-SM0042",
    customerId: customer.id,
    items: [buildQuoteItem()],
    ...fields,
  });
  const backend = createFakeBackend({
    products: [product],
    customers: [customer],
    quotations: [quotation],
  });
  getEngagementState(backend).figuresByQuotationId.set(quotation.id, figures);
  const url = `/quotation/${quotation.id}?tab=engagement`;
  return { id: quotation.id, url, api: createFakeApi(backend) };
}

async function renderPanel(fields: Partial<Quotation>, figures?: Partial<Engagement>) {
  const { api, ...quotation } = arrangeQuotation(fields, figures);
  return { ...(await renderApp(quotation.url, { api })), ...quotation };
}

it("offers a link for a quotation that was sent as a PDF", async () => {
  await renderPanel({ state: "sent", sentAt: SHARED_AT });

  expect(screen.getByRole("heading", { name: "No link yet" })).toBeVisible();
});

it("says that a shared link is not opened yet, and offers to send it again", async () => {
  const app = await renderPanel(SENT);
  expect(screen.getByRole("heading", { name: "Not opened yet" })).toBeVisible();

  await app.user.press(screen.getByRole("button", { name: "Send again" }));

  expect(app.getPathname()).toBe(`/sheet/send/${app.id}`);
});

it("shows opens, devices and viewing time", async () => {
  await renderPanel(VIEWED, { deviceCount: 2, totalSeconds: 372 });

  expect(screen.getByLabelText("Opens: 4 on 2 devices")).toBeVisible();
  expect(screen.getByLabelText("Viewing time: 6 min 12 s")).toBeVisible();
});

it("opens the spec sheet of a ranked item", async () => {
  const items = [buildItem({ productId: product.id, name: "Orbit", viewCount: 3, seconds: 168 })];
  const app = await renderPanel(VIEWED, { items });

  await app.user.press(screen.getByRole("button", { name: "Orbit, 3 views, 2 min 48 s" }));

  expect(app.getPathname()).toBe(`/sheet/product/${product.id}`);
});

it("marks the items that were not seen or have been removed", async () => {
  const removed = buildItem({ name: "Kupol", viewCount: 1, seconds: 9, isRemoved: true });
  await renderPanel(VIEWED, { items: [removed, buildItem({ name: "Halo", room: "Dining" })] });

  expect(screen.getByLabelText("Kupol, Removed from the quotation, 1 view, 9 s")).toBeVisible();
  expect(screen.getByLabelText("Halo, Dining, not seen")).toBeVisible();
  expect(screen.getByText("0 of 1 seen")).toBeVisible();
});

it("reveals a long ranking in steps", async () => {
  const items = Array.from({ length: 500 }, (_, index) => buildItem({ name: `Light ${index}` }));
  const app = await renderPanel(VIEWED, { items });

  await app.user.press(screen.getByRole("button", { name: "Show 30 more items" }));

  expect(screen.getAllByText(/^Light \d+$/)).toHaveLength(36);
});

it("leads with the most urgent insight and its next step", async () => {
  const app = await renderPanel(VIEWED, {
    insights: [
      { kind: "cameBack", text: "They came back.", nextStep: "Call them.", at: SHARED_AT },
      { kind: "topItem", text: "They liked Orbit.", nextStep: "Mention it.", at: SHARED_AT },
    ],
  });
  const openUrl = jest.spyOn(app.device.links, "openUrl");

  await app.user.press(screen.getByRole("button", { name: "Call Lakeview Villa" }));

  expect(screen.getByText("Call them.")).toBeVisible();
  expect(screen.getByText("They liked Orbit.")).toBeVisible();
  expect(openUrl).toHaveBeenCalledWith("tel:+919876543210");
});

it("says that a response was for an earlier version", async () => {
  const response = { note: "Go ahead", version: 1, grandTotal: 2124, at: SHARED_AT };
  await renderPanel({ ...VIEWED, version: 2, response: { kind: "accepted", ...response } });

  expect(screen.getByText("“Go ahead”")).toBeVisible();
  expect(screen.getByText(/earlier version, with a total of ₹2,124.00/)).toBeVisible();
});

it("follows a visit from its open to its close", async () => {
  const app = await renderPanel(SENT);

  const visit = await act(async () => recordOpen(app.backend, app.id));
  await app.flushAsyncWork();
  expect(screen.getByText("Viewing now")).toBeVisible();
  expect(screen.getByLabelText("Opens: 1 on 1 device")).toBeVisible();

  const closedVisit = { ...visit, seconds: 48, isLive: false };
  await act(async () => publishActivity(app.backend, MEMBER.id, closedVisit));
  await app.flushAsyncWork();
  expect(screen.queryByText("Viewing now")).toBeNull();
  expect(screen.getByLabelText("Viewing time: 48 s")).toBeVisible();
});

it("shows the last known figures after an offline restart, without Viewing now", async () => {
  const visit = { id: "1", openedAt: SHARED_AT, seconds: 372, device: null, deviceNumber: 1 };
  const app = await renderPanel(VIEWED, {
    totalSeconds: 372,
    visits: [{ ...visit, isLive: true }],
  });
  await app.setOnline(false);

  await app.restart(app.url);

  expect(screen.getByLabelText("Viewing time: 6 min 12 s")).toBeVisible();
  expect(screen.getByText(/Last updated/)).toBeVisible();
  expect(screen.queryByText("Viewing now")).toBeNull();
});

it("shows the synced open count offline, and the rest on reconnecting", async () => {
  const { api, url } = arrangeQuotation(VIEWED, { totalSeconds: 372 });
  const app = await renderApp("/more", { api });
  await app.setOnline(false);

  await act(async () => router.navigate(url));
  expect(await screen.findByLabelText("Opens: 4")).toBeVisible();

  await app.setOnline(true);
  expect(await screen.findByLabelText("Viewing time: 6 min 12 s")).toBeVisible();
});

it("retries after a failure", async () => {
  const { api, url } = arrangeQuotation(SENT);
  api.failNext("engagement.getEngagement", new ApiError(429, "rate_limited", "Too many requests."));
  const app = await renderApp(url, { api });
  expect(screen.getByText("Too many requests.")).toBeVisible();

  await app.user.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("heading", { name: "Not opened yet" })).toBeVisible();
});

it("shows an admin a member's figures", async () => {
  const { api, id } = arrangeQuotation(VIEWED);
  const app = await renderApp(`/admin/member/${MEMBER.id}/${id}`, { api, signedInAs: ADMIN });

  await app.user.press(await screen.findByRole("tab", { name: "Engagement" }));

  expect(await screen.findByLabelText("Opens: 4 on 1 device")).toBeVisible();
});
