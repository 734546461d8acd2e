import { expect, type Page, test } from "@playwright/test";
import { createClient, createMember, getApiUrl } from "./support/api";
import { openApp, openTab, signIn, waitForDeviceCall } from "./support/app";
import { createSharedQuotation } from "./support/links";

async function signInWithSharedQuotation(page: Page) {
  const member = await createMember();
  const client = await createClient(member);
  const link = await createSharedQuotation(client);
  // The toast needs the socket, whose first message from the server confirms the connection.
  const socketPromise = page.waitForEvent("websocket", (socket) =>
    socket.url().includes("socket.io"),
  );
  const connectionPromise = socketPromise.then((socket) =>
    socket.waitForEvent("framereceived", ({ payload }) => String(payload).startsWith("40")),
  );
  await signIn(page, member);
  await connectionPromise;
  return { client, ...link };
}

test("a client's visit reaches the member live, with time per product", async ({
  page,
  browser,
}) => {
  const { url } = await signInWithSharedQuotation(page);
  const clientContext = await browser.newContext({ viewport: { width: 390, height: 844 } });
  const clientPage = await clientContext.newPage();

  await clientPage.goto(url);
  const pendant = clientPage.getByText("Kupol Dome Pendant").first();
  await pendant.click();
  await pendant.evaluate((element) => element.scrollIntoView({ block: "start" }));

  await expect(page.getByText("Lakeview Villa opened your quotation")).toBeVisible();
  await page.getByRole("button", { name: "View", exact: true }).click();
  await expect(page.getByText("Viewing now")).toBeVisible();
  await expect(page.getByLabel("Opens: 1 on 1 device")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Kupol.*, 1 view, [1-9]\d* s$/ })).toBeVisible();

  await clientPage.goto("about:blank");
  await expect(page.getByText("Viewing now")).toBeHidden();
  await clientContext.close();
});

test("a request for changes becomes a follow-up and an activity entry", async ({ page }) => {
  const { client, token } = await signInWithSharedQuotation(page);
  await openTab(page, "Quotations");

  const response = { kind: "changesRequested", version: 1, note: "In brass, please" };
  await client.request("POST", `/s/${token}/response`, response);

  await expect(page.getByText("They asked for changes.")).toBeVisible();
  await page.getByRole("button", { name: "WhatsApp Lakeview Villa" }).click();
  expect(await waitForDeviceCall(page, "openUrl")).toContain("https://wa.me/919876543210?text=");
  await page.getByRole("button", { name: "Activity, 1 new" }).click();
  await page.getByRole("button", { name: /asked for changes, “In brass, please”/ }).click();
  await expect(page.getByText(/^For the current version/)).toBeVisible();
});

test("the panel keeps its figures after a restart without the server", async ({
  page,
  context,
}) => {
  const { client, id, token } = await signInWithSharedQuotation(page);
  await client.request("POST", `/s/${token}/events`, { kind: "open", visitId: "visit" });
  await client.request("POST", `/s/${token}/events`, {
    kind: "close",
    visitId: "visit",
    seconds: 3,
  });
  await openApp(page, `/quotation/${id}?tab=engagement`);
  await expect(page.getByLabel("Viewing time: 3 s")).toBeVisible();

  await context.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText("Last updated")).toBeVisible();
  await expect(page.getByLabel("Viewing time: 3 s")).toBeVisible();
});
