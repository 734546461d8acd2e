import { randomUUID } from "node:crypto";
import path from "node:path";
import type { Page } from "@playwright/test";
import { createClient, createMember } from "./api";
import { openApp, signIn } from "./app";

const SAMPLE_DIRECTORY = path.join(__dirname, "../../benchmarks/data/boq/sample");
/** A page takes seconds on an idle machine, and far longer beside other tests. */
export const READING_TIMEOUT_MS = 120_000;

export function getSamplePage(name: string): string {
  return path.join(SAMPLE_DIRECTORY, `${name}.jpg`);
}

/** Signs a new member in and opens BOQ scan for an empty draft. */
export async function openBoqScan(page: Page) {
  const account = await createMember();
  const client = await createClient(account);
  const id = randomUUID();
  await client.request("PUT", `/docs/quotations/${id}`, {
    id,
    number: `Q-2027-${client.user.quotePrefix}0001`,
    items: [],
    validUntil: "2099-01-31",
    updatedAt: new Date().toISOString(),
  });
  await signIn(page, account);
  await openApp(page, `/quotation/${id}`);
  await page.getByRole("button", { name: "Scan BOQ" }).first().click();
  return client;
}

export async function choosePages(page: Page, buttonName: string, paths: string[]): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName, exact: true }).click();
  await (await chooser).setFiles(paths);
}
