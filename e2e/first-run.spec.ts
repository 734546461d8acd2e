import { randomUUID } from "node:crypto";
import { createPythonCommand, runProcess } from "@dev/scripts/processes";
import { type ScratchServer, startScratchServer } from "@dev/scripts/server";
import { expect, test } from "@playwright/test";
import type { Account } from "./support/api";
import { openApp, openTab, signIn, submitSignInForm, waitForDeviceCall } from "./support/app";
import { choosePriceList } from "./support/files";
import { getButton, getField } from "./support/quotations";

const ADMIN: Account = {
  name: "First Admin",
  email: "owner@example.com",
  password: randomUUID(),
  role: "admin",
};
const MEMBER: Account = {
  name: "Floor Member",
  email: "floor@example.com",
  password: randomUUID(),
  role: "member",
};

let server: ScratchServer;

test.beforeAll(async () => {
  server = await startScratchServer("first_run", {
    isEmpty: true,
    environment: { SCAN_MODEL_PATH: "" },
  });
});

test.afterAll(() => server.stop());

test("a showroom goes from an empty database to its first sale", async ({ page, browser }) => {
  await test.step("create the first admin", async () => {
    const options = [
      `--name=${ADMIN.name}`,
      `--email=${ADMIN.email}`,
      `--password=${ADMIN.password}`,
    ];
    const args = ["-m", "flask", "--app", "candela.app", "create-admin", ...options];
    await runProcess(createPythonCommand(args, server.environment));
    await signIn(page, ADMIN, server.url);
  });

  await test.step("set up the company", async () => {
    await openTab(page, "More");
    await getButton(page, "Set up").click();
    await getField(page, "Company name").fill("Deep Jyoti Lights");
    await getField(page, "GSTIN").fill("29ABCDE1234F1ZW");
    await getButton(page, "Save").click();
    await expect(page.getByText("Admin · Deep Jyoti Lights")).toBeVisible();
  });

  await test.step("import a catalog", async () => {
    await openTab(page, "Catalog");
    await getButton(page, "Add products").click();
    await getButton(page, /^Import a price list/).click();
    await choosePriceList(page, "Item No,Description,Brand,MRP\nNV-100,Nova Spot,Nova,1180\n");
    await getButton(page, "Preview changes").click();
    await getButton(page, "Import 1 product").click();
    await expect(page.getByText("1 added, 0 updated")).toBeVisible();
  });

  await test.step("add a member, who signs in", async () => {
    await openApp(page, "/admin/team/new", server.url);
    await getField(page, "Name").fill(MEMBER.name);
    await getField(page, "Email").fill(MEMBER.email);
    await page.getByLabel("First password").fill(MEMBER.password);
    await getButton(page, "Add to team").click();
    await expect(page.getByText("Floor Member can sign in now")).toBeVisible();
    await openApp(page, "/settings", server.url);
    await getButton(page, "Sign out").click();
    await getButton(page.getByRole("alertdialog"), "Sign out").click();
    await submitSignInForm(page, MEMBER);
  });

  const url = await test.step("quote the light", async () => {
    await openTab(page, "Catalog");
    await getButton(page, /^Nova Spot/).click();
    await getButton(page, "Add to quotation").click();
    await getButton(page, "Add 1 · ₹1,000").click();
    await getButton(page, "View").click();
    await getButton(page, /^Add customer/).click();
    await getField(page, "Name").fill("Cedar House");
    await getButton(page, "Save customer").click();
    await getButton(page, "Share link").click();
    await getButton(page, "Copy link").click();
    const copiedUrl = await waitForDeviceCall(page, "copyText");
    await getButton(page, "Close").click();
    return copiedUrl;
  });

  const clientPage = await browser.newPage();
  await clientPage.goto(url);
  await expect(clientPage.getByText("Deep Jyoti Lights").first()).toBeVisible();
  await expect(clientPage.getByText("₹1,180.00").first()).toBeVisible();
  await expect(page.getByText(/FM0001 · Viewed$/)).toBeVisible();
  await clientPage.close();
});
