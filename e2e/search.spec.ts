import { expect, test } from "@playwright/test";
import { DEMO_MEMBER } from "./support/api";
import { signIn } from "./support/app";
import { getProductButtons, openSearchMode, scanPhoto, waitForScanIndex } from "./support/search";

test("Model No. lists LS-DL12 for LS-D, online and offline", async ({ page, context }) => {
  await signIn(page, DEMO_MEMBER);
  await openSearchMode(page, "Model No.");
  const field = page.getByRole("textbox", { name: "Model number" });
  const downlight = page.getByRole("button", { name: /LS-DL12/ });

  await field.pressSequentially("LS-D");
  await expect(downlight).toBeVisible();

  await field.clear();
  await context.setOffline(true);
  await expect(page.getByText("Offline.")).toBeVisible();
  await field.pressSequentially("LS-D");
  await expect(downlight).toBeVisible();
});

test("Describe finds a light from trade words and a budget", async ({ page }) => {
  await signIn(page, DEMO_MEMBER);
  await openSearchMode(page, "Describe");

  await page.getByRole("textbox", { name: "Describe the light" }).fill("golden jhoomar under 60k");

  await expect(getProductButtons(page).first()).toHaveAccessibleName(/OV-CH08/);
});

test("Scan lists a photographed fixture in the top five and opens its spec sheet", async ({
  page,
}) => {
  await waitForScanIndex();
  await signIn(page, DEMO_MEMBER);

  await scanPhoto(page, "KV-PR45");

  await expect(page.getByText(/^\d+% match$/)).toBeVisible();
  const names = await getProductButtons(page).allTextContents();
  expect(names.slice(0, 5)).toContainEqual(expect.stringContaining("KV-PR45"));
  await page.getByRole("button", { name: /KV-PR45/ }).click();
  await expect(page.getByRole("dialog").getByText("Add to quotation")).toBeVisible();
});

test("Scan finds no close match once the light is cropped out", async ({ page }) => {
  await waitForScanIndex();
  await signIn(page, DEMO_MEMBER);
  await scanPhoto(page, "LS-DG10");
  await expect(page.getByText(/^\d+% match$/)).toBeVisible();

  await page.getByRole("button", { name: "Crop photo" }).click();
  const frame = page.getByRole("slider", { name: "Crop size" });
  await expect(frame).toBeVisible();
  const box = await frame.boundingBox();
  if (!box) throw new Error("The crop frame has no bounding box");
  await page.mouse.move(box.x + box.width, box.y + box.height);
  await page.mouse.down();
  await page.mouse.move(box.x, box.y, { steps: 10 });
  await page.mouse.up();
  await page.getByRole("button", { name: "Search this area" }).click();

  await expect(page.getByText("No close match, try Describe")).toBeVisible();
});
