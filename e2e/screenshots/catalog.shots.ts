import { expect, test } from "@playwright/test";
import { createMember, DEMO_MEMBER } from "../support/api";
import { openApp, openTab, signIn, submitSignInForm } from "../support/app";
import { capture } from "../support/capture";

test("sign-in", async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await capture(page, "sign-in");
  await submitSignInForm(page, { ...DEMO_MEMBER, password: "not-the-password" });
  await expect(page.getByText("Incorrect email or password")).toBeVisible();
  await capture(page, "sign-in-error");
});

test("catalog and spec sheet", async ({ page }) => {
  await signIn(page, DEMO_MEMBER);
  await openTab(page, "Catalog");
  await page.getByRole("button", { name: "All brands" }).click();
  await capture(page, "catalog-brands");
  await page.getByRole("radio", { name: "All brands" }).click();
  await capture(page, "catalog");
  await page.getByRole("button", { name: "Pendant", exact: true }).click();
  await page.getByRole("button", { name: "HS-PD40-TC" }).click();
  await capture(page, "spec-sheet");
  await page.getByRole("button", { name: "Enlarge photo 1" }).click();
  await capture(page, "spec-sheet-photo");
  await openApp(page, "/sheet/product/00000000-0000-4000-8000-000000000000");
  await expect(page.getByText("No longer in the catalog")).toBeVisible();
  await capture(page, "spec-sheet-deleted");
});

test("catalog before the first sync", async ({ page }) => {
  await page.route(/\/sync\b/, () => undefined);
  await signIn(page, DEMO_MEMBER);
  await openTab(page, "Catalog");
  await capture(page, "catalog-loading");
  await page.context().setOffline(true);
  await expect(page.getByText("The catalog downloads once").last()).toBeVisible();
  await capture(page, "catalog-offline");
});

test("basket", async ({ page }) => {
  await signIn(page, await createMember());
  await openTab(page, "Basket");
  await capture(page, "basket-empty");
  await openTab(page, "Catalog");
  await page.getByRole("button", { name: "Pendant", exact: true }).click();
  for (const modelNo of ["HS-PD40-TC", "HS-PD40-SG", "OV-PS28-AM"]) {
    await page.getByRole("button", { name: modelNo }).click({ delay: 900 });
  }
  await capture(page, "basket-added");
  await openTab(page, "Basket");
  await expect(page.getByText("Added to basket")).toBeHidden();
  await capture(page, "basket");
  await page.getByRole("button", { name: "Clear" }).click();
  await capture(page, "basket-clear");
});
