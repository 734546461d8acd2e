import path from "node:path";
import { LOCAL_DIRECTORY } from "@dev/scripts/paths";
import type { Page } from "@playwright/test";

export const SCREENSHOTS_DIRECTORY = path.join(LOCAL_DIRECTORY, "screenshots");

const NARROW = { width: 320, height: 640 };
const REGULAR = { width: 390, height: 844 };
/** Ends on the variant that a test starts with. */
const VARIANTS = [
  { colorScheme: "light", viewport: NARROW },
  { colorScheme: "dark", viewport: NARROW },
  { colorScheme: "dark", viewport: REGULAR },
  { colorScheme: "light", viewport: REGULAR },
] as const;
const ANIMATION_DURATION_MS = 400;

/** Saves the screen in light and dark, at 320 and 390 points, as <name>.<scheme>-<width>.png. */
export async function capture(page: Page, name: string): Promise<void> {
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(SCREENSHOTS_DIRECTORY, `${name}.${colorScheme}-${viewport.width}.png`),
    });
  }
}
