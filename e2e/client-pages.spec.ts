import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";
import { extractText } from "unpdf";
import { createClient, createMember, getApiUrl } from "./support/api";
import { buildItem, type Client, createSharedQuotation, shareProducts } from "./support/links";

const DESKTOP = { width: 1440, height: 900 };
const MODEL_NOS = ["KV-PR45", "HS-TM32-OC", "OV-CH08"];

let client: Client;
let quotation: Awaited<ReturnType<typeof createSharedQuotation>>;

test.use({ reducedMotion: "reduce" });

test.beforeAll(async () => {
  client = await createClient(await createMember());
});

test.beforeEach(async () => {
  quotation = await createSharedQuotation(client);
});

function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function printPages(page: Page): Promise<string[]> {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return (await extractText(new Uint8Array(pdf))).text;
}

test("an item expands to its large picture and specs", async ({ page }) => {
  await page.goto(quotation.url);
  await expect(page.getByText("Ø95 mm")).toBeHidden();

  await page.getByText("Halo 12W Recessed Downlight").click();

  await expect(page.getByText("Ø95 mm")).toBeInViewport();
  const picture = page.getByRole("img", { name: "Halo 12W Recessed Downlight" });
  await expect(picture).toHaveJSProperty("naturalWidth", 1000);
});

test("an open page offers a saved change", async ({ page }) => {
  await page.goto(quotation.url);

  await quotation.saveChanges({ quoteDiscountPct: 5 });
  await expect(page.getByText("This quotation has been updated")).toBeVisible();
  await expect(page.locator(".action-bar")).toContainText("₹1,22,248.00");
  await getButton(page, "Show latest").click();

  await expect(page.locator(".action-bar")).toContainText("₹1,16,135.60");
});

test("an open page closes when its link is turned off", async ({ page }) => {
  await page.goto(quotation.url);

  await client.request("DELETE", `/share/links/${quotation.token}`);

  await expect(page.getByText("Please ask Showroom Member for a new one")).toBeVisible();
});

test("the client accepts, and Won stays manual", async ({ page }) => {
  await page.goto(quotation.url);

  await getButton(page, "Accept").click();
  await getButton(page, "Accept quotation").click();

  await expect(page.getByText("You accepted this quotation")).toBeInViewport();
  const { response } = await quotation.getEngagement();
  expect(response).toMatchObject({ kind: "accepted", grandTotal: 122_248 });
  expect(await quotation.getState()).toBe("viewed");
});

test("the client asks for changes with a note", async ({ page }) => {
  await page.goto(quotation.url);

  await getButton(page, "Ask for changes").click();
  await page.getByLabel("What would you like changed?").fill("Black instead of brass");
  await getButton(page, "Send request").click();

  await expect(page.getByText("“Black instead of brass”")).toBeInViewport();
  const { response } = await quotation.getEngagement();
  expect(response).toMatchObject({ kind: "changesRequested", note: "Black instead of brass" });
});

test("a blank request for changes asks for a note", async ({ page }) => {
  await page.goto(quotation.url);

  await getButton(page, "Ask for changes").click();
  await page.getByLabel("What would you like changed?").fill("  ");
  await getButton(page, "Send request").click();

  await expect(page.getByRole("alert")).toHaveText("Please tell us what you would like changed.");
});

test("accepting an outdated version is refused and keeps the note", async ({ page }) => {
  await page.goto(quotation.url);
  await getButton(page, "Accept").click();
  await page.getByLabel("Anything to add?").fill("Deliver on a Saturday");
  await quotation.saveChanges({ quoteDiscountPct: 5 });

  await getButton(page, "Accept quotation").click();
  await expect(page.getByRole("alert")).toContainText("has just been updated");
  await page.getByRole("dialog").getByRole("button", { name: "Show latest" }).click();

  await expect(page.locator(".action-bar")).toContainText("₹1,16,135.60");
  await expect(page.getByLabel("Anything to add?")).toHaveValue("Deliver on a Saturday");
  expect((await quotation.getEngagement()).response).toBeNull();
});

test("a response that fails offline can be sent again", async ({ page, context }) => {
  await page.goto(quotation.url);
  await getButton(page, "Accept").click();
  await context.setOffline(true);
  await getButton(page, "Accept quotation").click();
  await expect(page.getByRole("alert")).toContainText("check your connection");

  await context.setOffline(false);
  await getButton(page, "Accept quotation").click();

  await expect(page.getByText("You accepted this quotation")).toBeVisible();
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("the client reads and accepts the quotation", async ({ page }) => {
    await page.goto(quotation.url);
    await page.getByText("Halo 12W Recessed Downlight").click();
    await expect(page.getByText("Ø95 mm")).toBeVisible();
    await expect(getButton(page, "Save as PDF")).toBeHidden();

    await getButton(page, "Accept").click();
    await getButton(page, "Accept quotation").click();

    await expect(page.getByText("You accepted this quotation")).toBeVisible();
  });
});

test.describe("in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles", locale: "en-US" });

  test("the date and the digit grouping stay Indian", async ({ page }) => {
    await page.goto(quotation.url);

    await expect(page.getByText("Valid until 31 Jan 2099")).toBeVisible();
    await expect(page.locator(".action-bar")).toContainText("₹1,22,248.00");
  });
});

test("Save as PDF prints once every picture has loaded", async ({ page }) => {
  await page.goto(quotation.url);
  await page.evaluate(() => {
    window.print = () => {
      const images = Array.from(document.querySelectorAll<HTMLImageElement>("img.thumbnail"));
      document.body.dataset.loadedCount = String(images.filter((i) => i.naturalWidth).length);
    };
  });

  await getButton(page, "Save as PDF").click();

  await expect(page.locator("body")).toHaveAttribute("data-loaded-count", "4");
});

test("the print layout keeps rows and totals whole, without buttons", async ({ page }) => {
  const product = await client.findProduct("LS-DL12");
  const items = Array.from({ length: 40 }, () => buildItem(product));
  await page.goto((await createSharedQuotation(client, { items })).url);

  const pages = await printPages(page);

  const countOnEachPage = (text: string) => pages.map((content) => content.split(text).length - 1);
  expect(countOnEachPage("Halo 12W")).toEqual(countOnEachPage("HSN"));
  expect(pages.join().match(/Halo 12W/g)).toHaveLength(40);
  expect(pages.find((content) => content.includes("Subtotal"))).toContain("₹47,200.00");
  expect(pages.join()).not.toMatch(/Accept|Save as PDF/);
});

test("long names and a crore total fit 320 pixels at 130% text size", async ({ page }) => {
  const product = await client.findProduct("LS-DL12");
  const fields = { nameSnapshot: "N".repeat(120), room: "R".repeat(60), imageUrls: [], qty: 9999 };
  const items = [buildItem(product, { ...fields, unitPrice: 99_999.99 })];
  const { url } = await createSharedQuotation(client, { items }, "श्रीमती देशपांडे ".repeat(6));
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(url);

  await page.evaluate(() => document.documentElement.style.setProperty("font-size", "130%"));

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expect(getButton(page, "Accept")).toBeInViewport({ ratio: 1 });
});

for (const [name, getUrl] of Object.entries({
  quotation: async () => quotation.url,
  "expired quotation": async () =>
    (await createSharedQuotation(client, { validUntil: "2020-01-31" })).url,
  "look-book": () => shareProducts(client, MODEL_NOS),
  product: () => shareProducts(client, ["OV-CH08"]),
  "unknown link": async () => `${getApiUrl()}/s/unknown`,
})) {
  test(`the ${name} page is accessible and loads only from the server`, async ({ page }) => {
    const origins = new Set<string>();
    const errors: string[] = [];
    page.on("request", (request) => origins.add(new URL(request.url()).origin));
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) errors.push(message.text());
    });

    await page.goto(await getUrl());
    for (const summary of await page.locator("summary").all()) await summary.click();
    expect({ errors, origins: [...origins] }).toEqual({ errors: [], origins: [getApiUrl()] });

    await page.evaluate(() => window.scrollTo(0, 0));
    expect(await findViolations(page)).toEqual([]);
    await page.setViewportSize(DESKTOP);
    expect(await findViolations(page)).toEqual([]);
  });
}

test("the dialog and the accepted page are accessible", async ({ page }) => {
  await page.goto(quotation.url);

  await getButton(page, "Accept").click();
  expect(await findViolations(page)).toEqual([]);
  await getButton(page, "Accept quotation").click();
  await expect(page.getByText("You accepted this quotation")).toBeVisible();
  expect(await findViolations(page)).toEqual([]);
});
