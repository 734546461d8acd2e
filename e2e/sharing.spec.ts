import { expect, test } from "@playwright/test";
import { createClient, createMember } from "./support/api";
import { openApp, openTab, signIn, waitForDeviceCall } from "./support/app";
import { createDraft, getLocalUrl } from "./support/links";

test("acceptance 7: a basket of three opens as three renders without prices", async ({
  page,
  browser,
}) => {
  const account = await createMember();
  const client = await createClient(account);
  const products = await Promise.all(["KV-PR45", "HS-TM32-OC", "OV-CH08"].map(client.findProduct));
  await client.request("PUT", `/docs/baskets/${client.user.id}`, {
    productIds: products.map(({ id }) => id),
    updatedAt: new Date().toISOString(),
  });
  await signIn(page, account);
  await openTab(page, "Basket");

  await page.getByRole("button", { name: "Share look-book link" }).click();
  const message = await waitForDeviceCall(page, "shareText");
  const clientPage = await browser.newPage();
  await clientPage.goto(getLocalUrl(message.split("\n").at(-1) as string));

  await expect(clientPage.getByRole("article")).toHaveCount(3);
  for (const { name, renderImageUrls } of products) {
    const image = clientPage.getByRole("img", { name });
    await image.scrollIntoViewIfNeeded();
    await expect(image).toHaveAttribute(
      "src",
      renderImageUrls[0]?.replace("large", "medium") ?? "",
    );
    await expect(image).toHaveJSProperty("naturalWidth", 800);
  }
  expect(await clientPage.content()).not.toMatch(/₹|58,000/);
  await clientPage.close();
});

test("five taps on Share link give one link, which can be previewed and turned off", async ({
  page,
  context,
}) => {
  const account = await createMember();
  const { id } = await createDraft(await createClient(account));
  await signIn(page, account);
  await openApp(page, `/quotation/${id}`);

  await page.getByRole("button", { name: "Share link" }).evaluate((button: HTMLElement) => {
    for (let index = 0; index < 5; index += 1) button.click();
  });
  await page.getByRole("button", { name: "Copy link" }).click();
  const url = getLocalUrl(await waitForDeviceCall(page, "copyText"));
  await expect(
    page.getByRole("dialog", { name: "Send quotation", includeHidden: true }),
  ).toHaveCount(1);

  await page.getByRole("button", { name: "Preview as client" }).click();
  const previewPage = await context.newPage();
  await previewPage.goto(getLocalUrl(await waitForDeviceCall(page, "openUrl")));
  await expect(previewPage).toHaveURL(url);
  await expect(previewPage.getByText("Visits from this browser are not counted")).toBeVisible();

  await page.getByRole("button", { name: "Turn off link" }).click();
  await page.getByRole("button", { name: "Turn off", exact: true }).click();
  await expect(previewPage.getByText("This link isn’t available")).toBeVisible();
});
