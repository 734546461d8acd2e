import { expect, test } from "@playwright/test";
import { DEMO_ADMIN, getApiUrl } from "../support/api";
import { openApp, signIn } from "../support/app";
import { capture } from "../support/capture";
import { choosePriceList, pickDemoImages, pressButton } from "../support/files";

const PRICE_LIST = `Lumsara price list 2027

Sr,Item No,Description,Watt,Finish,Dealer price,MRP
Downlights
1,LS-DL07,"Halo 7W Recessed Downlight, White",7W,Matt white,520,826
2,LS-DL12,"Halo 12W Recessed Downlight, White",13W,Matt white,800,"1,298"
3,LS-DL24,"Halo 24W Recessed Downlight, White",24W,Matt white,1600,"2,360"
4,LS-AT01,"Atrium Cascade Chandelier with Hand-Blown Smoked Glass Drops and Antique Brass Canopy, Triple-Height Lobby Version",600W,Brass,,"98,99,882"
5,LS-JH05,झरोखा दीवार लैंप,5W,Brass,2100,"3,540"
6,LS-CH99,Custom Chandelier,,Brass,,On request
7,LS-SP09,Pin Spot,7W/9W,Black,600,944`;

test("catalog admin", async ({ page }) => {
  await signIn(page, DEMO_ADMIN);
  await openApp(page, "/admin/catalog");
  await page.getByRole("button", { name: "Reindex" }).waitFor({ timeout: 120_000 });
  await capture(page, "catalog-admin");
  await pressButton(page, "Reindex");
  await capture(page, "catalog-admin-reindex");
  await page.getByLabel("Search products").fill("no such light");
  await capture(page, "catalog-admin-no-match");

  await page.getByLabel("Search products").fill("LS-DL12");
  await pressButton(page, /LS-DL12/);
  await pickDemoImages(page, "Add catalog photos", "catalog/LS-DL07.jpg");
  await page.getByRole("button", { name: "Catalog photo 2" }).waitFor();
  await page.route(`${getApiUrl()}/media`, () => undefined);
  await pickDemoImages(page, "Add client renders", "renders/LS-DL07.jpg");
  await capture(page, "product-form");
  await page.getByLabel("Cut-out").scrollIntoViewIfNeeded();
  await capture(page, "product-form-specs");
  await page.getByRole("button", { name: "Add a spec" }).scrollIntoViewIfNeeded();
  await capture(page, "product-form-extra-specs");
  await pressButton(page, "Catalog photo 2");
  await capture(page, "product-form-photo-menu");

  await openApp(page, "/admin/catalog/new");
  await pressButton(page, "Add product");
  await capture(page, "product-form-errors");
});

test("price-list import", async ({ page }) => {
  await signIn(page, DEMO_ADMIN);
  await openApp(page, "/admin/catalog/import");
  await choosePriceList(page, 'Code,Name\nA1,"Lamp');
  await expect(page.getByText(/quotation mark/)).toBeVisible();
  await capture(page, "import-error");
  await choosePriceList(page, PRICE_LIST);
  await expect(page.getByText("Match columns")).toBeVisible();
  await capture(page, "import-columns");
  await pressButton(page, /^Finish/);
  await capture(page, "import-column-field");
  await pressButton(page, "Close");
  await pressButton(page, "Preview changes");
  for (const group of ["New", "Changed", "Invalid"]) {
    await pressButton(page, new RegExp(`^${group} ·`));
    await capture(page, `import-preview-${group.toLowerCase()}`);
  }

  // Answered here, so that the demo catalog stays as it is.
  await page.route("**/import", (route) =>
    route.fulfill({
      headers: { "access-control-allow-origin": "*" },
      json: { newCount: 3, changedCount: 2, unchangedCount: 0, invalidCount: 2, skippedCount: 1 },
    }),
  );
  await pressButton(page, "Import 5 products");
  await expect(page.getByText("3 added, 2 updated")).toBeVisible();
  await capture(page, "import-done");
});
