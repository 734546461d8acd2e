import { expect, test } from "@playwright/test";
import { createClient, DEMO_ADMIN, DEMO_MEMBER } from "./support/api";
import { openApp, signIn } from "./support/app";

test("acceptance 12: a member is denied the Dashboard", async ({ page }) => {
  await signIn(page, DEMO_MEMBER);

  await openApp(page, "/admin/dashboard");

  await expect(page.getByRole("heading", { name: "Access denied" })).toBeVisible();
  await expect((await createClient(DEMO_MEMBER)).request("GET", "/dashboard")).rejects.toThrow(
    "403",
  );
});

test("acceptance 12: an admin sees a chart for each member", async ({ page }) => {
  await signIn(page, DEMO_ADMIN);

  await openApp(page, "/admin/dashboard");

  for (const name of ["Projects Member", "Trade Member", "Demo Admin"]) {
    const row = page.getByRole("button", { name: new RegExp(`^${name}: won ₹[1-9]`) }).first();
    await expect(row.locator("svg rect")).toHaveCount(2);
  }
  await page
    .getByRole("button", { name: /^Trade Member: won ₹[1-9]/ })
    .first()
    .click();
  await expect(page.getByRole("heading", { name: "Trade Member" })).toBeVisible();
});

test("My stats and the Dashboard agree on the admin's pipeline", async ({ page }) => {
  await signIn(page, DEMO_ADMIN);
  await openApp(page, "/admin/dashboard");
  const row = page.getByRole("button", { name: /^Demo Admin: won/ });
  const [, pipeline] =
    (await row.getAttribute("aria-label"))?.match(/pipeline (₹[1-9].*?), /) ?? [];

  await openApp(page, "/stats");

  await expect(page.getByLabel(`Pipeline: ${pipeline} `)).toBeVisible();
});
