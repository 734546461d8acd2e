import { expect, test } from "@playwright/test";
import type { Quotation } from "@/api/types";
import { choosePages, getSamplePage, openBoqScan, READING_TIMEOUT_MS } from "./support/boq";

test("a printed BOQ with 4 rows is reviewed and imported", async ({ page }) => {
  test.slow();
  const client = await openBoqScan(page);

  await choosePages(page, "Take photo", [getSamplePage("boq-01-page-1")]);
  await page.getByRole("button", { name: "Read 1 page" }).click();

  await expect(page.getByText("4 rows from 1 page")).toBeVisible({ timeout: READING_TIMEOUT_MS });
  await expect(page.getByRole("button", { name: /^Row \d: .*, Matched$/ })).toHaveCount(4);

  await page.getByRole("button", { name: "Import 4 items" }).dblclick();

  await expect(page).toHaveURL(/\/quotation\//);
  await expect
    .poll(async () => {
      const { quotations } = await client.request<{ quotations: Quotation[] }>("GET", "/sync");
      return quotations[0]?.items.map(({ modelNoSnapshot, qty }) => [modelNoSnapshot, qty]);
    })
    .toEqual([
      ["LS-DL12", 24],
      ["LS-TR20-BK", 8],
      ["HS-PD40-TC", 3],
      ["OV-WG15", 6],
    ]);
});
