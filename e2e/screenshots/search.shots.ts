import { expect, test } from "@playwright/test";
import { createMember } from "../support/api";
import { denyPermission, signIn } from "../support/app";
import { capture } from "../support/capture";
import { getProductButtons, openSearchMode, scanPhoto, waitForScanIndex } from "../support/search";

test("Scan", async ({ page, context }) => {
  await waitForScanIndex();
  await signIn(page, await createMember());
  await expect(page.getByText("Find a light from a photo")).toBeVisible();
  await capture(page, "search-scan-start");

  let releaseRequest = () => {};
  const released = new Promise<void>((resolve) => {
    releaseRequest = resolve;
  });
  await page.route("**/search/image", (route) => released.then(() => route.continue()));
  await scanPhoto(page, "HS-PD40-TC");
  await expect(page.getByText("Searching…")).toBeVisible();
  await capture(page, "search-scan-loading");
  releaseRequest();
  await expect(page.getByText(/% match$/)).toBeVisible();
  await capture(page, "search-scan-results");

  await page.getByRole("button", { name: "Crop photo" }).click();
  await capture(page, "search-scan-crop");
  await page.route("**/search/image", (route) => route.fulfill({ json: [] }));
  await page.getByRole("button", { name: "Search this area" }).click();
  await expect(page.getByText("No close match, try Describe")).toBeVisible();
  await capture(page, "search-scan-no-match");

  await page.route("**/search/image", (route) =>
    route.fulfill({ status: 409, json: { code: "scan_indexing", message: "" } }),
  );
  await scanPhoto(page, "OV-CH08");
  await expect(page.getByText("Scan is getting ready")).toBeVisible();
  await capture(page, "search-scan-indexing");

  await denyPermission(page, "camera");
  await page.getByRole("button", { name: "Retake" }).click();
  await expect(page.getByText("Camera access is off.")).toBeVisible();
  await capture(page, "search-scan-denied");

  await context.setOffline(true);
  await expect(page.getByText("Needs connection")).toBeVisible();
  await capture(page, "search-scan-offline");
});

test("Describe and Model No.", async ({ page }) => {
  await signIn(page, await createMember());
  await openSearchMode(page, "Describe");
  const description = page.getByRole("textbox", { name: "Describe the light" });
  await description.fill("warm brass wall light for a bedroom under 10k");
  await expect(getProductButtons(page).first()).toBeVisible();
  await capture(page, "search-describe-results");
  await description.fill("ceiling fan");
  await expect(page.getByText("Nothing like that")).toBeVisible();
  await capture(page, "search-describe-no-match");
  await description.clear();
  await capture(page, "search-describe-start");

  await openSearchMode(page, "Model No.");
  const modelNo = page.getByRole("textbox", { name: "Model number" });
  await capture(page, "search-model-start");
  await modelNo.fill("lsd");
  await capture(page, "search-model-results");
  await page.getByRole("button", { name: /LS-DL12/ }).click();
  await page.getByRole("button", { name: "Close" }).click();
  await modelNo.fill("OV-CHO8");
  await expect(page.getByText("Did you mean")).toBeVisible();
  await capture(page, "search-model-typo");
  await modelNo.fill("ZZ-999");
  await expect(page.getByText("No such model")).toBeVisible();
  await capture(page, "search-model-no-match");
  await modelNo.clear();
  await capture(page, "search-model-recent");
  await openSearchMode(page, "Scan");
  await capture(page, "search-scan-recent");
});
