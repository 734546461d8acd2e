import { type BrowserContext, expect, type Page, test } from "@playwright/test";
import { createClient, createMember, getApiUrl } from "./support/api";
import { openApp, openTab, signIn } from "./support/app";
import { getLocalUrl } from "./support/links";
import { getButton, getField, listQuotations, storeQuotation } from "./support/quotations";

const DRAFT = { customer: { name: "Lakeview Villa" }, items: [{ modelNo: "LS-DL12", qty: 2 }] };

async function openNewDraft(page: Page, fields = {}) {
  const account = await createMember();
  const client = await createClient(account);
  const quotation = await storeQuotation(client, { ...DRAFT, ...fields });
  await signIn(page, account);
  await openTab(page, "Quotations");
  await getButton(page, /^Lakeview Villa, Q-/).click();
  return { account, client, quotation };
}

/** Unlike `setOffline`, this still lets the preview load, as an installed app does. */
async function disconnectServer(context: BrowserContext): Promise<void> {
  await context.route(`${getApiUrl()}/**`, (route) => route.abort("internetdisconnected"));
}

test("a quotation that is built offline survives a restart and then syncs", async ({
  page,
  context,
}) => {
  const account = await createMember();
  await signIn(page, account);
  await openTab(page, "Quotations");
  await expect(page.getByText("No quotations yet")).toBeVisible();
  await disconnectServer(context);

  await getButton(page, "New quotation").click();
  await getButton(page, "Add item").click();
  await getField(page, "Model number or name").fill("LS-DL12");
  await getButton(page, "Living room").click();
  await getButton(page, /, LS-DL12, /).click();
  await getButton(page, "Done · 1 item").click();
  await getField(page, /^quantity of Halo/).fill("8");
  await getButton(page, /^Add customer/).click();
  await getButton(page, "Import from Contacts").click();
  await getButton(page, "Save customer").click();
  await getButton(page, "Export PDF").click();
  await getButton(page, "Mark as sent").click();
  await expect(page.getByText(/0001 · Sent$/)).toBeVisible();

  await openApp(page, "/quotations");
  await expect(getButton(page, /^Cedar House.*₹9,440.00, Sent.*Not synced yet$/)).toBeVisible();

  await context.unrouteAll();
  await expect(getButton(page, /^Cedar House.*Sent, Marked sent [^,]+$/)).toBeVisible({
    timeout: 60_000,
  });
  expect(await listQuotations(await createClient(account))).toMatchObject([
    { state: "sent", grandTotal: 9440, items: [{ qty: 8, room: "Living room" }] },
  ]);
});

test("the client sees an edit only after Save and update link", async ({ page, request }) => {
  const { client, quotation } = await openNewDraft(page);
  const link = await client.request("POST", "/share/quote", { quotationId: quotation.id });
  const getClientPage = async () => (await request.get(getLocalUrl(link.url))).text();
  await expect(page.getByText(`${quotation.number} · Sent`)).toBeVisible();

  await getButton(page, /^Edit Halo/).click();
  await getField(page, "Unit price").fill("1,024.85");
  await getField(page, "Quantity").fill("1");
  await getField(page, "Discount").fill("50");
  await getButton(page, "Done · ₹512.43").click();
  await openApp(page, `/quotation/${quotation.id}`);
  await expect(getButton(page, "Total with GST, ₹604.67")).toBeVisible();
  expect(await getClientPage()).toContain("₹2,360.00");

  await getButton(page, "Save and update link").click();

  await expect.poll(getClientPage).toContain("₹512.43");
});

test("31 January picked in India is 31 January in Los Angeles", async ({ page, browser }) => {
  const { account, client } = await openNewDraft(page, { validUntil: "2099-01-10" });
  await getButton(page, /^Valid until/).click();
  await getButton(page, "31 Jan 2099").click();
  await expect.poll(() => listQuotations(client)).toMatchObject([{ validUntil: "2099-01-31" }]);

  const abroad = await browser.newPage({ timezoneId: "America/Los_Angeles" });
  await signIn(abroad, account);
  await openTab(abroad, "Quotations");
  await getButton(abroad, /^Lakeview Villa, Q-/).click();
  await getButton(abroad, /^Increase quantity/).click();

  await expect(getButton(abroad, "Valid until, 31 Jan 2099")).toBeVisible();
  await expect
    .poll(() => listQuotations(client))
    .toMatchObject([{ validUntil: "2099-01-31", items: [{ qty: 3 }] }]);
  await abroad.close();
});

test("a duplicate of a shared quotation is stored as a separate draft", async ({ page }) => {
  const { client, quotation } = await openNewDraft(page);
  await client.request("POST", "/share/quote", { quotationId: quotation.id });
  await expect(page.getByText(`${quotation.number} · Sent`)).toBeVisible();

  await getButton(page, "More actions").click();
  await getButton(page, "Duplicate").click();

  await expect
    .poll(() => listQuotations(client))
    .toMatchObject([
      { id: quotation.id, state: "sent" },
      { state: "draft", shareToken: null, grandTotal: 2360, customerId: quotation.customerId },
    ]);
});
