import { expect, type Page, test } from "@playwright/test";
import type { Product } from "@/api/types";
import { createClient, DEMO_ADMIN } from "./support/api";
import { openTab, signIn } from "./support/app";
import { choosePriceList, pickDemoImages, pressButton } from "./support/files";

const MODEL_PREFIX = "E2E-ADMIN";

async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

async function findProduct(modelNo: string): Promise<Product> {
  return (await createClient(DEMO_ADMIN)).findProduct(modelNo);
}

test.beforeEach(async ({ page }) => {
  await signIn(page, DEMO_ADMIN);
  await openTab(page, "More");
  await pressButton(page, /^Catalog admin/);
});

test.afterEach(async () => {
  const { request } = await createClient(DEMO_ADMIN);
  const { products } = await request<{ products: Product[] }>("GET", "/sync");
  for (const product of products) {
    if (product.deleted || !product.modelNo.startsWith(MODEL_PREFIX)) continue;
    await request("PUT", `/docs/products/${product.id}`, { ...product, deleted: true });
  }
});

test("an admin creates, edits and deletes a product with photos", async ({ page }) => {
  const modelNo = `${MODEL_PREFIX}-1`;
  await pressButton(page, "New product");
  await pickDemoImages(page, "Add catalog photos", "catalog/LS-DL07.jpg", "catalog/HS-CH06.jpg");
  await fillField(page, "Model number", "ls-dl12");
  await fillField(page, "Name", "Nova Wall Light");
  await fillField(page, "Price before GST", "₹ 2,450.50");
  await pressButton(page, "Add product");
  await expect(page.getByText("Another product has this model number.")).toBeVisible();

  await fillField(page, "Model number", modelNo);
  await pressButton(page, "Add product");
  await pressButton(page, /^No render/);
  const row = page.getByRole("button", { name: /^Nova Wall Light/ });
  await expect(row).toBeVisible();
  const { catalogImageUrls, price } = await findProduct(modelNo);
  expect([catalogImageUrls.length, price]).toEqual([2, 2450.5]);

  await row.click();
  const mainPhoto = page
    .getByRole("button", { name: /^Catalog photo 1/ })
    .locator("img")
    .last();
  const previousSource = (await mainPhoto.getAttribute("src")) ?? "";
  await pressButton(page, "Catalog photo 2");
  await pressButton(page, "Make main");
  // A menu's action runs only after the menu has closed.
  await expect(mainPhoto).not.toHaveAttribute("src", previousSource);
  await pressButton(page, "Save changes");
  await expect(page.getByText(`${modelNo} saved`)).toBeVisible();
  await expect
    .poll(async () => (await findProduct(modelNo)).catalogImageUrls)
    .toEqual(catalogImageUrls.toReversed());

  await row.click();
  await pressButton(page, "Delete product");
  await pressButton(page, "Delete");
  await expect(page.getByText(`${modelNo} deleted`)).toBeVisible();
  await expect(row).toHaveCount(0);
});

test("an admin imports a supplier's price list", async ({ page }) => {
  await pressButton(page, /^Import a price list/);
  await choosePriceList(
    page,
    [
      "Price list 2027",
      "",
      "Code;Description;Watt;Finish;MRP",
      `${MODEL_PREFIX}-2;Nova Spot;9W;Black;₹ 1,180/-`,
      `${MODEL_PREFIX}-3;Atrium Chandelier;;Brass;On request`,
    ].join("\r\n"),
  );
  await expect(page.getByRole("switch", { name: "Prices include GST" })).toBeChecked();
  await pressButton(page, /^Finish/);
  await page.getByRole("radio", { name: /^Extra spec/ }).click();
  await fillField(page, "Brand", "Nova");
  await pressButton(page, "Preview changes");
  await pressButton(page, "Invalid · 1");
  await expect(page.getByText("Cell E5: “On request” is not a price.")).toBeVisible();

  await pressButton(page, "Import 1 product");
  await expect(page.getByText("1 added, 0 updated")).toBeVisible();
  await pressButton(page, "Done");
  await pressButton(page, "No photo · 1");
  await expect(page.getByRole("button", { name: /^Nova Spot.*₹1,000$/ })).toBeVisible();
  expect(await findProduct(`${MODEL_PREFIX}-2`)).toMatchObject({
    brand: "Nova",
    wattage: 9,
    extraSpecs: { Finish: "Black" },
  });
});

test("Reindex shows progress and finishes", async ({ page }) => {
  test.slow();
  await page.getByRole("button", { name: "Reindex" }).click({ timeout: 120_000 });
  await expect(page.getByRole("progressbar", { name: "Indexing" })).toBeVisible();
  await expect(page.getByText(/^\d+ photos indexed$/)).toBeVisible({ timeout: 360_000 });
});
