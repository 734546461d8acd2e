import { defineConfig } from "@playwright/test";
import { getChromiumOptions } from "./dev/scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  outputDir: ".local/test-results",
  globalSetup: "./e2e/support/globalSetup.ts",
  // The tests share one server, and some of them change the catalog or the company.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: "Asia/Kolkata",
    locale: "en-IN",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.shots.ts", use: { deviceScaleFactor: 2 } },
  ],
});
