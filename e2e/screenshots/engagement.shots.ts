import { randomUUID } from "node:crypto";
import { expect, type Page, test } from "@playwright/test";
import { createClient, createMember, DEMO_MEMBER } from "../support/api";
import { openApp, openTab, signIn } from "../support/app";
import { capture } from "../support/capture";
import { createSharedQuotation } from "../support/links";

async function openDemoPanel(page: Page, customerName: string): Promise<void> {
  const client = await createClient(DEMO_MEMBER);
  const followUps: { quotationId: string; contact: { name: string } }[] = await client.request(
    "GET",
    "/follow-ups",
  );
  const followUp = followUps.find(({ contact }) => contact.name === customerName);
  await openApp(page, `/quotation/${followUp?.quotationId}?tab=engagement`);
  await expect(page.getByRole("button", { name: `Call ${customerName}` }).last()).toBeVisible();
}

test("follow-ups and activity", async ({ page }) => {
  await signIn(page, DEMO_MEMBER);
  await openTab(page, "Quotations");
  await expect(page.getByRole("heading", { name: "Follow up" })).toBeVisible();
  await capture(page, "follow-ups");

  await page.getByRole("button", { name: /^Show all/ }).click();
  await capture(page, "follow-ups-all");

  await page.getByRole("button", { name: /^Activity/ }).click();
  await expect(page.getByText("Look-book", { exact: true })).toBeVisible();
  await capture(page, "activity");
});

test("panel", async ({ page, context }) => {
  await signIn(page, DEMO_MEMBER);
  await openDemoPanel(page, "Palm Grove, 12B");
  await capture(page, "engagement-not-opened");
  await openDemoPanel(page, "Hotel Saffron");
  await capture(page, "engagement-accepted");
  await openDemoPanel(page, "Lakeview Villa");
  await capture(page, "engagement");

  await context.setOffline(true);
  await expect(page.getByText("Last updated")).toBeVisible();
  await capture(page, "engagement-offline");

  await context.setOffline(false);
  await page.getByText(/^Time counts only/).scrollIntoViewIfNeeded();
  await capture(page, "engagement-visits");
});

test("a new member's first live visit", async ({ page }) => {
  const member = await createMember();
  const client = await createClient(member);
  const { id, token } = await createSharedQuotation(
    client,
    {},
    "श्री लक्ष्मी निवास Heritage Courtyard Residences and Banquet Halls, North Wing",
  );
  await signIn(page, member);
  await openApp(page, "/activity");
  await expect(page.getByText("No activity yet")).toBeVisible();
  await capture(page, "activity-empty");

  await openApp(page, `/quotation/${id}?tab=engagement`);
  await expect(page.getByText("Not opened yet").last()).toBeVisible();
  await capture(page, "engagement-just-sent");

  const event = { kind: "open", visitId: randomUUID(), viewerId: randomUUID(), device: "phone" };
  await client.request("POST", `/s/${token}/events`, event);
  await expect(page.getByText(/opened your quotation/)).toBeVisible();
  await capture(page, "engagement-live");

  await client.request("DELETE", `/share/links/${token}`);
  await expect(page.getByText("The link is turned off")).toBeVisible();
  await capture(page, "engagement-link-off");
});

test("panel while loading", async ({ page }) => {
  const member = await createMember();
  const { id } = await createSharedQuotation(await createClient(member));
  await signIn(page, member);
  await page.route(`**/engagement/${id}`, () => {});
  await openApp(page, `/quotation/${id}?tab=engagement`);
  await expect(page.getByRole("progressbar", { name: "Loading" }).last()).toBeVisible();
  await capture(page, "engagement-loading");
});
