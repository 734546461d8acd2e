import path from "node:path";
import { DEV_DIRECTORY } from "@dev/scripts/paths";
import type { FileChooser, Page } from "@playwright/test";

type ChosenFiles = Parameters<FileChooser["setFiles"]>[0];

function getDemoFilePath(relativePath: string): string {
  return path.join(DEV_DIRECTORY, "demo/catalog", relativePath);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Presses the button `name` and answers the file chooser that it opens. */
async function chooseFiles(page: Page, name: string, files: ChosenFiles): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, name);
  await (await chooser).setFiles(files);
}

/** Presses the button `name` and picks demo images from the gallery. */
export async function pickDemoImages(page: Page, name: string, ...paths: string[]): Promise<void> {
  await pressButton(page, name);
  await chooseFiles(page, "Choose from gallery", paths.map(getDemoFilePath));
}

export function choosePriceList(page: Page, text: string): Promise<void> {
  const file = { name: "Lumsara 2027.csv", mimeType: "text/csv", buffer: Buffer.from(text) };
  return chooseFiles(page, "Choose a file", file);
}
