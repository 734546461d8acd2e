import { expect, test } from "@playwright/test";
import { createMember, DEMO_ADMIN, DEMO_MEMBER } from "../support/api";
import { openApp, signIn } from "../support/app";
import { capture } from "../support/capture";

test("my stats", async ({ page }) => {
  await signIn(page, DEMO_MEMBER);
  await openApp(page, "/stats");
  await expect(page.getByText("Won this month")).toBeVisible();
  await capture(page, "stats");
});

test("my stats without quotations", async ({ page }) => {
  await signIn(page, await createMember());
  await openApp(page, "/stats");
  await expect(page.getByText("No figures yet")).toBeVisible();
  await capture(page, "stats-empty");
});

test("dashboard", async ({ page, context }) => {
  await signIn(page, DEMO_ADMIN);
  await openApp(page, "/admin/dashboard");
  await expect(page.getByRole("heading", { name: "By member" })).toBeVisible();
  await capture(page, "dashboard");

  await page.getByRole("tab", { name: "90 days" }).click();
  await page
    .getByRole("button", { name: /^Week of/ })
    .last()
    .click();
  await capture(page, "dashboard-90-days");

  await page.getByRole("heading", { name: "Most viewed" }).evaluate((heading) => {
    heading.scrollIntoView({ block: "center" });
  });
  await capture(page, "dashboard-products");

  await context.setOffline(true);
  await page.getByRole("tab", { name: "Year" }).click();
  await expect(page.getByRole("heading", { name: "Needs connection" })).toBeVisible();
  await capture(page, "dashboard-offline");
});

test("dashboard while loading", async ({ page }) => {
  await signIn(page, DEMO_ADMIN);
  await page.route(/\/dashboard\?period=/, () => {});
  await openApp(page, "/admin/dashboard");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture(page, "dashboard-loading");
});
