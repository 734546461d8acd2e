import path from "node:path";
import { DEV_DIRECTORY } from "@dev/scripts/paths";
import { expect, type Page, test } from "@playwright/test";
import type { BoqScan } from "@/api/boq";
import { denyPermission } from "../support/app";
import { choosePages, getSamplePage, openBoqScan, READING_TIMEOUT_MS } from "../support/boq";
import { capture } from "../support/capture";

const SCAN_URL = /\/boq\/[0-9a-f-]{36}$/;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

test("capture and review", async ({ page, context }) => {
  test.slow();
  await openBoqScan(page);
  await capture(page, "boq-empty");
  await choosePages(
    page,
    "Choose from gallery",
    ["boq-17-page-1", "boq-17-page-2"].map(getSamplePage),
  );
  await expect(page.getByText("2 of 10 pages")).toBeVisible();
  await capture(page, "boq-pages");
  await context.setOffline(true);
  await pressButton(page, "Read 2 pages");
  await expect(page.getByText("Needs connection.")).toBeVisible();
  await capture(page, "boq-offline");
  await context.setOffline(false);

  let isHeld = true;
  await page.route(SCAN_URL, async (route) => {
    const response = await route.fetch();
    const scan: BoqScan = await response.json();
    // The sample reads without doubts, so two are added to show that state.
    const rows = scan.rows.map((row, index) => ({
      ...row,
      isProductDoubtful: index === 1,
      isQtyDoubtful: index === 4,
    }));
    const json = isHeld ? { ...scan, status: "processing", progress: 0.5 } : { ...scan, rows };
    await route.fulfill({ response, json });
  });
  await pressButton(page, "Retry");
  await expect(page.getByText("Reading page 2 of 2")).toBeVisible();
  await capture(page, "boq-reading");
  isHeld = false;

  await expect(page.getByText(/rows from 2 pages/)).toBeVisible({ timeout: READING_TIMEOUT_MS });
  await capture(page, "boq-review");
  await pressButton(page, "Options for row 3");
  await capture(page, "boq-row-menu");
  await pressButton(page, /^Keep as a custom item/);
  await page.getByRole("button", { name: /^Row 4:/ }).hover();
  await page.mouse.wheel(0, 380);
  await capture(page, "boq-review-states");
  await pressButton(page, "See the pages");
  await capture(page, "boq-page-viewer");
  await page.getByRole("img", { name: "Photo of page 1" }).dblclick();
  await capture(page, "boq-page-viewer-zoomed");
});

test("denied camera and unreadable page", async ({ page }) => {
  test.slow();
  await openBoqScan(page);
  await denyPermission(page, "camera");
  await pressButton(page, "Take photo");
  await capture(page, "boq-camera-denied");
  const lampPhoto = path.join(DEV_DIRECTORY, "demo/catalog/catalog/LS-DL12.jpg");
  await choosePages(page, "Choose from gallery", [lampPhoto]);
  await pressButton(page, "Read 1 page");
  await expect(page.getByText("This BOQ could not be read")).toBeVisible({
    timeout: READING_TIMEOUT_MS,
  });
  await capture(page, "boq-failed");
});
