import { expect, test } from "@playwright/test";
import { createClient, createMember } from "./support/api";
import { openTab, signIn, waitForDeviceCall } from "./support/app";
import { getLocalUrl } from "./support/links";
import { getButton, getField, listQuotations } from "./support/quotations";

test("a light goes from its spec sheet to a link that the client opens", async ({
  page,
  browser,
}) => {
  const account = await createMember();
  await signIn(page, account);

  await test.step("find LS-DL12 and add two to a new quotation", async () => {
    await page.getByRole("tab", { name: "Model No." }).click();
    await getField(page, "Model number").fill("LS-D");
    await getButton(page, /, LS-DL12, /).click();
    await getButton(page, "Add to quotation").click();
    await getButton(page, "Increase Quantity").click();
    await getButton(page, "Add 2 · ₹2,000").click();
    await getButton(page, "View").click();
  });

  await test.step("10% off gives ₹1,800, ₹324 of GST and ₹2,124", async () => {
    await getButton(page, /^Edit Halo 12W/).click();
    await getField(page, "Discount").fill("10");
    await getButton(page, "Done · ₹1,800").click();
    await expect(page.getByLabel("Subtotal, ₹1,800.00")).toBeVisible();
    await expect(page.getByLabel("GST 18%, ₹324.00")).toBeVisible();
    await expect(getButton(page, "Total with GST, ₹2,124.00")).toBeVisible();
  });

  const url = await test.step("name the customer and share the link", async () => {
    await getButton(page, /^Add customer/).click();
    await getField(page, "Name").fill("Lakeview Villa");
    await getField(page, "Phone").fill("098765-43210");
    await getButton(page, "Save customer").click();
    await getButton(page, "Share link").click();
    await getButton(page, "Copy link").click();
    const copiedUrl = await waitForDeviceCall(page, "copyText");
    await getButton(page, "Close").click();
    await expect(page.getByText(/0001 · Sent$/)).toBeVisible();
    return copiedUrl;
  });

  await test.step("the client opens it without signing in", async () => {
    const clientPage = await browser.newPage();
    await clientPage.goto(getLocalUrl(url));
    await expect(clientPage.getByText("Halo 12W Recessed Downlight").first()).toBeVisible();
    await expect(clientPage.getByText("₹2,124.00").first()).toBeVisible();
    await expect(page.getByText(/0001 · Viewed$/)).toBeVisible();
    await clientPage.close();
  });

  await page.getByRole("tab", { name: "Engagement" }).click();
  await expect(page.getByLabel("Opens: 1 on 1 device")).toBeVisible();
  expect(await listQuotations(await createClient(account))).toMatchObject([
    { state: "viewed", openCount: 1, grandTotal: 2124 },
  ]);
});

test("a new member sees an empty Quotations tab with New quotation", async ({ page }) => {
  await signIn(page, await createMember());

  await openTab(page, "Quotations");

  await expect(page.getByText("No quotations yet")).toBeVisible();
  await expect(getButton(page, "New quotation")).toBeVisible();
});

test("a draft with no items cannot be shared and stays a draft", async ({ page }) => {
  const account = await createMember();
  const client = await createClient(account);
  await signIn(page, account);
  await openTab(page, "Quotations");
  await expect(page.getByText("No quotations yet")).toBeVisible();
  await getButton(page, "New quotation").click();

  await getButton(page, "Share link").click();

  await expect(page.getByRole("alertdialog", { name: "Add an item first" })).toBeVisible();
  await expect
    .poll(() => listQuotations(client))
    .toMatchObject([{ state: "draft", shareToken: null }]);
});
