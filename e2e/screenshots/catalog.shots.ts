import { expect, test } from "@playwright/test";
import { DEMO_ADMIN } from "../support/api";
import { openApp, openTab, submitSignInForm } from "../support/app";
import { capture } from "../support/capture";

test("sign-in", async ({ page }) => {
  page.on("console", (m) => m.type() !== "log" && console.log(m.text().slice(0, 400)));
  page.on("pageerror", (m) => console.log(m));
  await openApp(page, "/catalog");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await capture(page, "sign-in");
  await submitSignInForm(page, DEMO_ADMIN);
  await openTab(page, "Catalog");
  await expect(page.getByText("48 lights")).toBeVisible();
  await capture(page, "catalog");
  await page.getByRole("button", { name: "All brands" }).click();
  await capture(page, "catalog-brands");
  await page.getByRole("button", { name: "Close" }).click();
  await openTab(page, "More");
  await capture(page, "more");
});
