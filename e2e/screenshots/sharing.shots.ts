import path from "node:path";
import { expect, type Page, test } from "@playwright/test";
import { createClient, createMember, getApiUrl } from "../support/api";
import { openApp, signIn } from "../support/app";
import { capture, SCREENSHOTS_DIRECTORY } from "../support/capture";
import {
  buildItem,
  createDraft,
  createSharedQuotation,
  getLocalUrl,
  shareProducts,
} from "../support/links";

const MODEL_NOS = ["KV-PR45", "HS-TM32-OC", "OV-CH08"];
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 1440, height: 900 },
  { width: 390, height: 844 },
];

test.use({ reducedMotion: "reduce" });

async function capturePage(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(400);
    await page.screenshot({
      path: path.join(SCREENSHOTS_DIRECTORY, `page-${name}.${viewport.width}.png`),
    });
  }
}

async function capturePrint(page: Page, name: string): Promise<void> {
  const pdfPath = path.join(SCREENSHOTS_DIRECTORY, `page-${name}.pdf`);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
}

test("quotation page", async ({ page }) => {
  const client = await createClient(await createMember());
  const quotation = await createSharedQuotation(client, { quoteDiscountPct: 5 });
  await page.goto(quotation.url);
  await capturePage(page, "quotation");
  await capturePrint(page, "quotation");
  await page.getByText("Orbit 8-Globe Chandelier").click();
  await page
    .locator(".item")
    .first()
    .evaluate((item) => item.scrollIntoView());
  await capturePage(page, "quotation-item");
  await page.locator("footer").scrollIntoViewIfNeeded();
  await capturePage(page, "quotation-end");
  await page.getByRole("button", { name: "Accept", exact: true }).click();
  await capturePage(page, "quotation-accept");
  await page.getByRole("button", { name: "Accept quotation" }).click();
  await expect(page.getByText("You accepted this quotation")).toBeVisible();
  await capturePage(page, "quotation-accepted");
  await quotation.saveChanges({ quoteDiscountPct: 7.5 });
  await expect(page.getByText("This quotation has been updated")).toBeVisible();
  await capturePage(page, "quotation-update");
  const preview = await client.request("POST", `/share/links/${quotation.token}/preview`);
  await page.goto(getLocalUrl(preview.url));
  await capturePage(page, "quotation-preview");
});

test("expired quotation page without a render", async ({ page }) => {
  const client = await createClient(await createMember());
  const items = [buildItem(await client.findProduct("LS-DL18"), { qty: 9999, unitPrice: 9999.5 })];
  const customerName = "श्रीमती अनुराधा देशपांडे, Sunrise Heights Cooperative Housing Society";
  const fields = { items, validUntil: "2020-01-31" };
  await page.goto((await createSharedQuotation(client, fields, customerName)).url);
  await capturePage(page, "quotation-expired");
});

test("look-book, product and unknown pages", async ({ page }) => {
  const client = await createClient(await createMember());
  await page.goto(await shareProducts(client, MODEL_NOS));
  await capturePage(page, "lookbook");
  await capturePrint(page, "lookbook");
  await page.goto(await shareProducts(client, ["OV-CH08"]));
  await capturePage(page, "product");
  await capturePrint(page, "product");
  await page.goto(`${getApiUrl()}/s/unknown`);
  await capturePage(page, "unknown");
});

test("send sheet", async ({ page }) => {
  const account = await createMember();
  const { id } = await createDraft(await createClient(account));
  await signIn(page, account);
  await openApp(page, `/sheet/send/${id}`);
  await expect(page.getByText("here is your lighting quotation")).toBeVisible();
  await capture(page, "send");
  await page.getByRole("button", { name: "Turn off link" }).click();
  await capture(page, "send-turn-off");
  await page.route("**/share/quote", () => {});
  await openApp(page, `/sheet/send/${id}`);
  await expect(page.getByLabel("Preparing the link")).toBeVisible();
  await capture(page, "send-loading");
  await page.route("**/share/quote", (route) => route.abort());
  await openApp(page, `/sheet/send/${id}`);
  await expect(page.getByText("Needs connection")).toBeVisible();
  await capture(page, "send-offline");
});

test("shared links", async ({ page }) => {
  const account = await createMember();
  const client = await createClient(account);
  await signIn(page, account);
  await openApp(page, "/settings/links");
  await expect(page.getByText("No shared links")).toBeVisible();
  await capture(page, "shared-links-empty");
  for (const modelNos of [MODEL_NOS, ["LS-DL12"], ["OV-WG15"]]) {
    await shareProducts(client, modelNos);
  }
  await openApp(page, "/settings/links");
  await expect(page.getByText("Look-book of 3 lights")).toBeVisible();
  await capture(page, "shared-links");
  await page.getByText("Look-book of 3 lights").click();
  await capture(page, "shared-links-menu");
});
