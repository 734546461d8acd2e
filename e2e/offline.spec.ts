import { createSignedInApi } from "@dev/headless/nodeApi";
import { expect, type Page, test } from "@playwright/test";
import { addMember, putQuotation } from "./contract/fixtures";
import { DEMO_ADMIN, getApiUrl } from "./support/api";
import { openApp, openTab, signIn } from "./support/app";

async function createMemberWithQuotation() {
  const member = await addMember(getApiUrl(), await createSignedInApi(getApiUrl(), DEMO_ADMIN));
  const account = { ...member.user, password: member.password };
  return { account, quotation: await putQuotation(member) };
}

function getQuantityField(page: Page) {
  return page.getByRole("textbox", { name: /^quantity of/ });
}

async function openQuotation(page: Page, number: string): Promise<void> {
  await openTab(page, "Quotations");
  await page.getByRole("button", { name: number }).click();
}

test("an offline edit reaches a second device within 10 seconds of reconnecting", async ({
  page,
  context,
  browser,
}) => {
  const { account, quotation } = await createMemberWithQuotation();
  const secondPage = await browser.newPage();
  for (const devicePage of [page, secondPage]) {
    await signIn(devicePage, account);
    await openQuotation(devicePage, quotation.number);
  }

  await context.setOffline(true);
  await page.getByRole("button", { name: /^Increase quantity of/ }).click();
  await expect(getQuantityField(page)).toHaveValue("2");
  await expect(getQuantityField(secondPage)).toHaveValue("1");
  await context.setOffline(false);

  await expect(getQuantityField(secondPage)).toHaveValue("2", { timeout: 10_000 });
  await secondPage.close();
});

test("an unsent edit survives a restart without a connection", async ({ page, context }) => {
  const { account, quotation } = await createMemberWithQuotation();
  await signIn(page, account);
  await openQuotation(page, quotation.number);
  await context.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.getByRole("button", { name: /^Increase quantity of/ }).click();
  await expect(page.getByText("₹2,360.00").first()).toBeVisible();

  await openApp(page, "/quotations");

  await page.getByRole("button", { name: "Not synced yet" }).click();
  await expect(getQuantityField(page)).toHaveValue("2");
});
