import { expect, type Page, test } from "@playwright/test";
import { addCalendarDays, DEFAULT_TIME_ZONE, getCalendarDate } from "@/lib/dates";
import { createClient, createMember, DEMO_ADMIN, DEMO_MEMBER } from "../support/api";
import { denyPermission, openApp, openTab, signIn } from "../support/app";
import { capture } from "../support/capture";
import { getButton, getField, storeQuotation } from "../support/quotations";

const TODAY = getCalendarDate(Date.now(), DEFAULT_TIME_ZONE);

const VILLA = {
  customer: { name: "Lakeview Villa", phone: "+91 90000 00000" },
  items: [
    { modelNo: "OV-CH08", room: "Living room", discountPct: 10 },
    { modelNo: "LS-DL12", room: "Living room", qty: 12, discountPct: 10 },
    { modelNo: "HS-PD40-TC", room: "Dining", qty: 2, note: "Drop 900 mm above the table" },
    { modelNo: "OV-WG15", room: "Dining", qty: 2 },
  ],
  quoteDiscountPct: 5,
  terms: "50% advance with the order.\nDelivery in 2 to 3 weeks.",
  validUntil: addCalendarDays(TODAY, 15),
};

async function signInNewMember(page: Page) {
  const account = await createMember();
  await signIn(page, account);
  return createClient(account);
}

async function captureSheet(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await getButton(page, buttonName).first().click();
  await capture(page, name);
  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("list", async ({ page }) => {
  await signIn(page, DEMO_MEMBER);
  await openTab(page, "Quotations");
  await expect(page.getByText("Follow up", { exact: true })).toBeVisible();
  await capture(page, "quotations-list");
  await getButton(page, "Search quotations").click();
  await getField(page, "Customer, phone or number").fill("no such customer");
  await capture(page, "quotations-no-match");

  const product = await (await createClient(DEMO_MEMBER)).findProduct("HS-PD40-TC");
  await openApp(page, `/sheet/add-to-quotation?productId=${product.id}`);
  await getButton(page, "Dining").click();
  await capture(page, "quotations-add-to");
});

test("first quotation", async ({ page, context }) => {
  await signInNewMember(page);
  await openTab(page, "Quotations");
  await expect(page.getByText("No quotations yet")).toBeVisible();
  await capture(page, "quotations-empty");
  await getButton(page, "New quotation").click();
  await capture(page, "editor-empty");
  await getButton(page, "Share link").click();
  await capture(page, "editor-blocked");
  await getButton(page.getByRole("alertdialog"), "Add item").click();
  await getButton(page, /HS-CH06/).click();
  await capture(page, "editor-add-items");
  await getButton(page, /^Done/).click();

  await getButton(page, /^Add customer/).click();
  await getButton(page, "Import from Contacts").click();
  await capture(page, "editor-contact");
  await denyPermission(page, "contacts");
  await getButton(page, "Import from Contacts").click();
  await capture(page, "editor-contacts-denied");
  await context.setOffline(true);
  await getButton(page, "Save customer").click();
  await getButton(page, "Back").click();
  await capture(page, "quotations-offline");
});

test("editor", async ({ page }) => {
  const quotation = await storeQuotation(await signInNewMember(page), VILLA);
  await openApp(page, `/quotation/${quotation.id}`);
  await expect(page.getByText("Lakeview Villa").last()).toBeVisible();
  await capture(page, "editor");
  await captureSheet(page, /^Edit Halo/, "editor-item");
  await captureSheet(page, "More actions", "editor-menu");
  await getButton(page, /^Lakeview Villa, \+91/).click();
  await getButton(page, "Choose a different customer").click();
  await capture(page, "editor-customer");
  await getButton(page, "Close").click();
  await captureSheet(page, "Add custom item", "editor-custom-item");
  await captureSheet(page, /^Quote discount/, "editor-discount");
  await captureSheet(page, /^Valid until/, "editor-validity");
  await captureSheet(page, /^Terms/, "editor-terms");
  await page.getByLabel(/^Total, /).scrollIntoViewIfNeeded();
  await capture(page, "editor-end");

  await getButton(page, "More actions").click();
  await getButton(page, "Reorder items").click();
  await getButton(page, "Move Living room down").scrollIntoViewIfNeeded();
  await capture(page, "editor-reorder");
});

test("extreme values", async ({ page }) => {
  const quotation = await storeQuotation(await signInNewMember(page), {
    customer: { name: "शर्मा निवास, दूसरी मंज़िल, गोमती नगर विस्तार, लखनऊ", phone: "" },
    items: [
      {
        modelNo: "OV-CH12",
        nameSnapshot: "Orbit 12-Globe Chandelier in brushed brass with opal glass, ".repeat(2),
        qty: 1250,
        unitPrice: 98765.43,
        discountPct: 12.5,
        imageUrls: [],
      },
      { modelNo: "LS-DL12", unitPrice: 900, catalogPrice: 900 },
      { modelNo: "LS-DL07", unitPrice: 0, catalogPrice: 600 },
    ],
    validUntil: addCalendarDays(TODAY, -3),
  });
  await openApp(page, `/quotation/${quotation.id}`);
  await expect(getButton(page, "Review")).toBeVisible();
  await capture(page, "editor-extreme");
  await captureSheet(page, "Review", "editor-prices");
  await getButton(page, /^Edit Orbit/).click();
  await getField(page, "Discount").fill("150");
  await getField(page, "Unit price").fill("12,5");
  await capture(page, "editor-item-error");
  await openApp(page, "/quotations");
  await expect(getButton(page, /Draft, Edited/)).toBeVisible();
  await capture(page, "quotations-extreme");
});

test("shared quotation", async ({ page }) => {
  const client = await signInNewMember(page);
  const quotation = await storeQuotation(client, VILLA);
  await client.request("POST", "/share/quote", { quotationId: quotation.id });
  await openApp(page, `/quotation/${quotation.id}`);
  await expect(page.getByRole("tab", { name: "Engagement" })).toBeVisible();
  await getButton(page, /^Increase quantity of Halo/).click();
  await capture(page, "editor-unsaved");
  await getButton(page, "Save and update link").click();
  await expect(page.getByText(/^Saved\./)).toBeVisible();
  await getButton(page, "More actions").click();
  await getButton(page, "Earlier versions").click();
  await expect(getButton(page, /Shared earlier/)).toBeVisible();
  await capture(page, "versions");
  await getButton(page, /Shared earlier/).click();
  await capture(page, "version");
});

test("a member's quotations", async ({ page }) => {
  const { user } = await createClient(DEMO_MEMBER);
  await signIn(page, DEMO_ADMIN);
  await openApp(page, `/admin/member/${user.id}`);
  const row = getButton(page, /, Viewed, /).first();
  await expect(row).toBeVisible();
  await capture(page, "member-quotations");
  await row.click();
  await capture(page, "member-quotation");
});
