import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { type Account, createClient, createMember, DEMO_ADMIN } from "./support/api";
import { openApp, openTab, signIn, submitSignInForm } from "./support/app";

test("a member whom an admin adds signs in and sees no one else's quotations", async ({ page }) => {
  const member: Account = {
    name: "Counter Member",
    email: `counter-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
    role: "member",
  };
  await signIn(page, DEMO_ADMIN);
  await openTab(page, "Quotations");
  await expect(page.getByText("Lakeview Villa").first()).toBeVisible();
  await openApp(page, "/admin/team");
  await page.getByRole("button", { name: "Add member" }).click();
  await page.getByLabel("Name", { exact: true }).fill(member.name);
  await page.getByLabel("Email", { exact: true }).fill(member.email);
  await page.getByLabel("First password").fill(member.password);
  await page.getByRole("button", { name: "Add to team" }).click();
  await expect(page.getByRole("button", { name: member.email })).toBeVisible();

  // The new member uses the same phone, which still stores the admin's quotations.
  await openApp(page, "/settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await submitSignInForm(page, member);
  await openTab(page, "Quotations");
  await expect(page.getByText("No quotations yet")).toBeVisible();
});

test("a disabled member is signed out and told why", async ({ page }) => {
  const member = await createMember();
  const { user } = await createClient(member);
  await signIn(page, member);
  await (await createClient(DEMO_ADMIN)).request("PATCH", `/users/${user.id}`, { active: false });
  await expect(page.getByText("Access removed, contact your admin")).toBeVisible();
});

test("a member changes their password and stays signed in", async ({ page }) => {
  const member = await createMember();
  const password = randomUUID();
  await signIn(page, member);
  await openApp(page, "/settings/password");
  await page.getByLabel("Current password").fill(member.password);
  await page.getByLabel("New password", { exact: true }).fill(password);
  await page.getByLabel("New password again").fill(password);
  await page.getByRole("button", { name: "Change password" }).click();
  await expect(page.getByRole("tablist", { name: "Main" })).toBeVisible();
  expect((await createClient({ ...member, password })).user.email).toBe(member.email);
});
