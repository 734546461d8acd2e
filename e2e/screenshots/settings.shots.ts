import { expect, test } from "@playwright/test";
import { createClient, createMember, DEMO_ADMIN, DEMO_MEMBER } from "../support/api";
import { openApp, openTab, signIn } from "../support/app";
import { capture } from "../support/capture";

test("settings", async ({ page }) => {
  await signIn(page, await createMember());
  await openTab(page, "More");
  await capture(page, "more");
  await page.getByRole("button", { name: "Settings" }).click();
  await capture(page, "settings");
  await page.getByRole("button", { name: "Phone" }).click();
  await capture(page, "settings-phone");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Sync status" }).click();
  await capture(page, "settings-sync");
  await openApp(page, "/settings/password");
  await page.getByLabel("New password", { exact: true }).fill("short");
  await page.getByRole("button", { name: "Change password" }).click();
  await capture(page, "settings-password");
  await openApp(page, "/admin/team");
  await expect(page.getByText("Access denied")).toBeVisible();
  await capture(page, "access-denied");
});

test("sync status with a rejected and a waiting change", async ({ page }) => {
  await signIn(page, await createMember());
  await page.route("**/docs/quotations/*", (route) =>
    route.fulfill({
      status: 403,
      headers: { "access-control-allow-origin": "*" },
      json: { code: "forbidden", message: "You do not have access to this." },
    }),
  );
  await openTab(page, "Catalog");
  await page.getByRole("button", { name: "OV-CR03" }).click({ delay: 900 });
  await openTab(page, "Basket");
  await page.getByRole("button", { name: "Convert to quotation" }).click();
  await expect(page.getByRole("button", { name: "Share link" })).toBeVisible();
  await openApp(page, "/settings/sync");
  await expect(page.getByText("Not sent")).toBeVisible();
  await page.context().setOffline(true);
  await capture(page, "settings-sync-rejected");
});

test("team and company", async ({ page }) => {
  const admin = await createClient(DEMO_ADMIN);
  const member = (await createClient(DEMO_MEMBER)).user;
  await signIn(page, DEMO_ADMIN);
  await openTab(page, "More");
  await capture(page, "more-admin");
  await page.getByRole("button", { name: "Team" }).click();
  await expect(page.getByText(member.email)).toBeVisible();
  await capture(page, "team");
  await page.getByRole("button", { name: member.email }).click();
  await capture(page, "team-member");
  try {
    await page.getByRole("button", { name: "Disable member" }).click();
    await page.getByRole("button", { name: "Disable", exact: true }).click();
    await page.getByRole("button", { name: "Transfer open quotations" }).click();
    await capture(page, "team-transfer");
  } finally {
    await admin.request("PATCH", `/users/${member.id}`, { active: true });
  }
  await openApp(page, "/admin/team/new");
  await expect(page.getByLabel("First password")).toBeVisible();
  await capture(page, "team-add");
  await openApp(page, "/admin/company");
  await expect(page.getByLabel("Company name")).toBeVisible();
  await capture(page, "company");
});
