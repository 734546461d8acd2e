import { writeFile } from "node:fs/promises";
import path from "node:path";
import { printPdf } from "@dev/testing/samplePdfs";
import { test } from "@playwright/test";
import { createMember, DEMO_MEMBER } from "../support/api";
import { openTab, signIn, waitForDeviceCall } from "../support/app";
import { SCREENSHOTS_DIRECTORY } from "../support/capture";

async function saveExportedPdf(page, browser, name) {
  const pdf = await printPdf(browser, await waitForDeviceCall(page, "createPdf"));
  await writeFile(path.join(SCREENSHOTS_DIRECTORY, `${name}.pdf`), pdf);
}

test("quotation PDF", async ({ page, browser }) => {
  await signIn(page, DEMO_MEMBER);
  await openTab(page, "Quotations");
  await page.getByRole("button", { name: "Lakeview Villa" }).last().click();
  await page.getByRole("tab", { name: "Details" }).click();
  await page.getByRole("button", { name: "Export PDF" }).click();
  await saveExportedPdf(page, browser, "quotation");
});

test("look-book PDF", async ({ page, browser }) => {
  await signIn(page, await createMember());
  await openTab(page, "Catalog");
  await page.getByRole("button", { name: "Pendant", exact: true }).click();
  for (const modelNo of ["HS-PD40-TC", "HS-PD40-SG", "OV-PS28-AM", "OV-PS28-SM"]) {
    await page.getByRole("button", { name: modelNo }).click({ delay: 900 });
  }
  await openTab(page, "Basket");
  await page.getByRole("button", { name: "Export PDF" }).click();
  await saveExportedPdf(page, browser, "look-book");
});
