import path from "node:path";
import { ROOT_DIRECTORY } from "@dev/scripts/paths";
import { expect, type Locator, type Page, test } from "@playwright/test";
import { createClient, DEMO_ADMIN } from "./api";

const INDEX_TIMEOUT_MS = 300_000;

/** The worker indexes the demo catalog in the background after seeding. */
export async function waitForScanIndex(): Promise<void> {
  test.setTimeout(test.info().timeout + INDEX_TIMEOUT_MS);
  const admin = await createClient(DEMO_ADMIN);
  await expect
    .poll(async () => (await admin.request("GET", "/admin/reindex")).state, {
      timeout: INDEX_TIMEOUT_MS,
    })
    .toBe("ready");
}

export async function openSearchMode(page: Page, mode: "Scan" | "Describe" | "Model No.") {
  await page.getByRole("tablist", { name: "Search by" }).getByRole("tab", { name: mode }).click();
}

/** Gives the camera the sample phone photo of `modelNo`. */
export async function scanPhoto(page: Page, modelNo: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^(Take a photo|Retake)$/ }).click();
  const photoPath = path.join(ROOT_DIRECTORY, "benchmarks/data/scan", `${modelNo}__a.jpg`);
  await (await fileChooser).setFiles(photoPath);
}

export function getProductButtons(page: Page): Locator {
  return page.getByRole("button", { name: /₹/ });
}
