import { setTimeout as sleep } from "node:timers/promises";
import { expect, type Page, test } from "@playwright/test";
import { createClient, createMember } from "./support/api";
import {
  type Client,
  createSharedQuotation,
  getLocalUrl,
  setVisibility,
  shareProducts,
} from "./support/links";

const SECOND = 1000;
const MINUTE = 60 * SECOND;

interface PageEvent {
  kind: string;
  visitId: string;
  seconds?: number;
  items?: { itemId?: string; productId?: string; seconds: number }[];
}

let client: Client;
let quotation: Awaited<ReturnType<typeof createSharedQuotation>>;

test.beforeAll(async () => {
  client = await createClient(await createMember());
});

test.beforeEach(async ({ context }) => {
  quotation = await createSharedQuotation(client);
  // The page's time passes only when a test advances it, however busy the machine is.
  await context.clock.install();
  await context.clock.pauseAt(Date.now() + MINUTE);
  await context.addInitScript(() => {
    const { fetch } = window;
    const events: unknown[] = [];
    const replies: Promise<unknown>[] = [];
    Object.assign(window, { events, replies });
    window.fetch = (url, options) => {
      const reply = fetch(url, options);
      if (String(url).endsWith("/events")) {
        events.push(JSON.parse(String(options?.body)));
        replies.push(reply);
      }
      return reply;
    };
  });
});

/** Returns the events that the current page load has sent, once the server has answered them. */
function getEvents(page: Page): Promise<PageEvent[]> {
  return page.evaluate(async () => {
    const { events, replies } = window as never as { events: PageEvent[]; replies: unknown[] };
    await Promise.allSettled(replies);
    return events;
  });
}

async function readPage(page: Page, durationMs: number): Promise<PageEvent[]> {
  await page.clock.runFor(durationMs);
  return getEvents(page);
}

/** Hides the page and returns its `close` event. */
async function hidePage(page: Page): Promise<PageEvent | undefined> {
  await setVisibility(page, "hidden");
  return (await getEvents(page)).findLast(({ kind }) => kind === "close");
}

async function centerItem(page: Page, index: number): Promise<void> {
  const item = page.locator("[data-tracked-id]").nth(index);
  await item.evaluate((element) => element.scrollIntoView({ block: "center" }));
}

function getItemSeconds(event: PageEvent | undefined): (number | undefined)[] {
  return quotation.items.map(({ id }) => event?.items?.find((i) => i.itemId === id)?.seconds);
}

test("two visible seconds count as an open", async ({ page }) => {
  await page.goto(quotation.url);
  expect(await readPage(page, 1900)).toEqual([]);

  await readPage(page, 100);

  expect(await quotation.getState()).toBe("viewed");
  expect(await quotation.getEngagement()).toMatchObject({ openCount: 1, deviceCount: 1 });
});

for (const [name, sendInput] of Object.entries({
  touch: (page: Page) => page.getByRole("heading", { level: 1 }).click(),
  scroll: (page: Page) => page.mouse.wheel(0, 200),
  "key press": (page: Page) => page.keyboard.press("Tab"),
})) {
  test(`the first ${name} counts as an open at once`, async ({ page }) => {
    await page.goto(quotation.url);

    await sendInput(page);

    await expect.poll(async () => (await quotation.getEngagement()).openCount).toBe(1);
  });
}

test("a link preview counts nothing", async ({ request }) => {
  for (let index = 0; index < 4; index += 1) await request.get(quotation.url);
  await request.head(quotation.url);

  expect(await quotation.getState()).toBe("sent");
  expect((await quotation.getEngagement()).openCount).toBe(0);
});

test("a mail scanner that leaves within a second counts nothing", async ({ page }) => {
  await page.goto(quotation.url);
  await readPage(page, SECOND);

  await hidePage(page);

  expect(await getEvents(page)).toEqual([]);
  expect(await quotation.getState()).toBe("sent");
});

test("a tab in the background counts nothing", async ({ page }) => {
  await page.goto(quotation.url);
  await hidePage(page);

  expect(await readPage(page, MINUTE)).toEqual([]);
});

test("a visit with two reloads is one open with cumulative time", async ({ page }) => {
  await page.goto(quotation.url);
  await readPage(page, 3 * SECOND);
  await page.reload();
  await readPage(page, 3 * SECOND);
  await page.reload();
  await readPage(page, 3 * SECOND);

  expect((await hidePage(page))?.seconds).toBe(9);
  expect((await quotation.getEngagement()).openCount).toBe(1);
});

for (const [minuteCount, expectedOpenCount] of [
  [29, 1],
  [31, 2],
] as const) {
  test(`a return after ${minuteCount} minutes gives ${expectedOpenCount} opens`, async ({
    page,
  }) => {
    await page.goto(quotation.url);
    await readPage(page, 3 * SECOND);
    await page.goto("about:blank");
    await page.clock.fastForward(minuteCount * MINUTE);

    await page.goto(quotation.url);
    await readPage(page, 3 * SECOND);

    expect(await quotation.getEngagement()).toMatchObject({
      openCount: expectedOpenCount,
      deviceCount: 1,
    });
  });
}

test("20 seconds, eight hidden hours and 10 seconds are 30 seconds", async ({ page }) => {
  // The server caps a visit's time by its own clock, so the reading time must really pass.
  async function readInRealTime(durationMs: number): Promise<void> {
    await readPage(page, 2 * SECOND);
    await sleep(durationMs - 2 * SECOND);
    await readPage(page, durationMs - 2 * SECOND);
    await hidePage(page);
  }
  await page.goto(quotation.url);

  await readInRealTime(20 * SECOND);
  await page.clock.fastForward(8 * 60 * MINUTE);
  await setVisibility(page, "visible");
  await readInRealTime(10 * SECOND);

  expect((await quotation.getEngagement()).totalSeconds).toBe(30);
});

test("time stops after 60 seconds without input and resumes with input", async ({ page }) => {
  await page.goto(quotation.url);

  const events = await readPage(page, 5 * MINUTE);
  expect(events.findLast(({ kind }) => kind === "close")?.seconds).toBe(60);

  await page.keyboard.press("Shift");
  await readPage(page, 4 * SECOND);
  expect((await hidePage(page))?.seconds).toBe(64);
});

test("a suspended device adds no time", async ({ page }) => {
  await page.goto(quotation.url);
  await readPage(page, 4 * SECOND);

  await page.clock.fastForward(10 * MINUTE);

  expect((await hidePage(page))?.seconds).toBe(4);
});

test("leaving the page ends the live visit", async ({ page }) => {
  await page.goto(quotation.url);
  await readPage(page, 3 * SECOND);

  await page.goto("about:blank");

  await expect
    .poll(async () => (await quotation.getEngagement()).visits)
    .toMatchObject([{ seconds: 3, isLive: false }]);
});

test("a lost open is repeated before the next heartbeat", async ({ page }) => {
  await page.route("**/events", (route) => route.abort(), { times: 1 });
  await page.goto(quotation.url);
  await readPage(page, 2 * SECOND);

  await readPage(page, 5 * SECOND);

  expect((await quotation.getEngagement()).openCount).toBe(1);
});

test("opening a won quotation counts and leaves it won", async ({ page }) => {
  await quotation.saveChanges({ state: "won", stateChangedAt: new Date().toISOString() });
  await page.goto(quotation.url);

  await readPage(page, 2 * SECOND);

  expect(await quotation.getState()).toBe("won");
  expect((await quotation.getEngagement()).openCount).toBe(1);
});

test("item time goes to the item nearest the middle of the screen", async ({ page }) => {
  await page.goto(quotation.url);

  await centerItem(page, 1);
  await readPage(page, 4 * SECOND);
  await centerItem(page, 2);
  await readPage(page, 7 * SECOND);

  expect(getItemSeconds(await hidePage(page))).toEqual([0, 4, 7, 0]);
});

test("an expanded item takes the time from a nearer one", async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 1600 });
  await page.goto(quotation.url);

  await page.getByText("Orbit 8-Globe Chandelier").click();
  await readPage(page, 6 * SECOND);

  expect(getItemSeconds(await hidePage(page))).toEqual([6, 0, 0, 0]);
});

test("an expanded item takes the time while only its row is on screen", async ({ page }) => {
  await page.goto(quotation.url);
  const row = page.locator("summary").nth(2);
  await row.click();
  await expect(page.getByRole("img", { name: "Kupol Dome Pendant" })).toBeInViewport();

  await row.evaluate((element) => element.scrollIntoView({ block: "end" }));
  await readPage(page, 5 * SECOND);

  expect(getItemSeconds(await hidePage(page)).slice(1, 3)).toEqual([0, 5]);
});

test("an item that is on screen for under a second is not viewed", async ({ page }) => {
  await page.goto(quotation.url);

  await centerItem(page, 3);
  await readPage(page, 750);
  await page.evaluate(() => window.scrollTo(0, 0));
  await readPage(page, 3 * SECOND);

  expect(getItemSeconds(await hidePage(page))[3]).toBeUndefined();
});

test("a look-book reports the product that held attention", async ({ page }) => {
  await page.goto(await shareProducts(client, ["KV-PR45", "HS-TM32-OC", "OV-CH08"]));

  await centerItem(page, 1);
  await readPage(page, 2 * SECOND);
  await hidePage(page);

  const [entry] = await client.request("GET", "/activity");
  const { id: productId } = await client.findProduct("HS-TM32-OC");
  expect(entry).toMatchObject({ linkKind: "lookbook", productId, seconds: 2 });
});

test("a browser that blocks storage still counts an open", async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("Access is denied", "SecurityError");
      },
    });
  });
  await page.goto(quotation.url);

  await readPage(page, 2 * SECOND);

  expect((await quotation.getEngagement()).openCount).toBe(1);
});

test("the member's preview and that browser's later visits count nothing", async ({ page }) => {
  const preview = await client.request("POST", `/share/links/${quotation.token}/preview`);

  await page.goto(getLocalUrl(preview.url));
  await expect(page).toHaveURL(quotation.url);
  await expect(page.getByText("Visits from this browser are not counted")).toBeVisible();
  expect(await readPage(page, 10 * SECOND)).toEqual([]);
  await page.goto(quotation.url);
  expect(await readPage(page, 10 * SECOND)).toEqual([]);

  expect(await quotation.getState()).toBe("sent");
});
