import type { DeviceLogEntry } from "@dev/preview/device/deviceLog";
import { expect, type Page } from "@playwright/test";
import { type Account, getApiUrl } from "./api";

/** Loads the preview at `route`. On a signed-in page this is an app restart. */
export async function openApp(page: Page, route = "/", apiUrl = getApiUrl()): Promise<void> {
  await page.addInitScript((url) => {
    // A later call keeps the address that the first one chose.
    localStorage.setItem("preview.apiUrl", localStorage.getItem("preview.apiUrl") ?? url);
  }, apiUrl);
  await page.goto(`${process.env.E2E_PREVIEW_URL}${route}`, { timeout: 170_000 });
}

export async function submitSignInForm(page: Page, account: Account): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(account.email);
  await page.getByLabel("Password", { exact: true }).fill(account.password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

export async function signIn(page: Page, account: Account, apiUrl = getApiUrl()): Promise<void> {
  await openApp(page, "/", apiUrl);
  await submitSignInForm(page, account);
  await expect(page.getByRole("tablist", { name: "Main" })).toBeVisible();
}

export async function openTab(page: Page, label: string): Promise<void> {
  await page.getByRole("tablist", { name: "Main" }).getByRole("tab", { name: label }).click();
}

/** Waits for the app to hand something to the phone, and returns the latest such value. */
export async function waitForDeviceCall(page: Page, kind: DeviceLogEntry["kind"]): Promise<string> {
  const value = await page.waitForFunction(
    (expectedKind) =>
      (window as unknown as { deviceLog: DeviceLogEntry[] }).deviceLog.findLast(
        (entry) => entry.kind === expectedKind,
      )?.value,
    kind,
  );
  return (await value.jsonValue()) as string;
}

export async function denyPermission(page: Page, permission: "camera" | "contacts" | "library") {
  await page.evaluate((name) => localStorage.setItem("preview.denied", name), permission);
}
