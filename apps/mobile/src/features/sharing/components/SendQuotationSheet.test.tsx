import { buildCustomer, buildQuotation, buildQuoteItem } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { ApiError, createNetworkError } from "@/api/errors";

async function renderQuotation({ customerFields = {}, quotationFields = {} } = {}) {
  const customer = buildCustomer({ name: "Lakeview Villa", ...customerFields });
  const quotation = buildQuotation({
    number: "Q-2027-SM0042",
    customerId: customer.id,
    items: [buildQuoteItem()],
    ...quotationFields,
  });
  const app = await renderApp("/more", { customers: [customer], quotations: [quotation] });
  const getStored = () => app.backend.getDocument("quotations", quotation.id);
  return {
    ...app,
    getStored,
    getUrl: () => `https://quotes.example.com/s/${getStored().shareToken}`,
    async openSheet() {
      act(() => router.navigate(`/sheet/send/${quotation.id}`));
      await app.flushAsyncWork();
    },
    async press(name) {
      await app.user.press(screen.getByRole("button", { name }));
      await app.flushAsyncWork();
    },
  };
}

it("marks a draft as sent", async () => {
  const app = await renderQuotation();

  await app.openSheet();

  expect(app.getStored().state).toBe("sent");
  expect(screen.getByText(app.getUrl(), { exact: false })).toBeOnTheScreen();
});

it("uploads a pending edit before it shares", async () => {
  const app = await renderQuotation();
  const { shareQuotation } = app.api.sharing;
  const sharedQuantities = [];
  jest.spyOn(app.api.sharing, "shareQuotation").mockImplementation((id) => {
    sharedQuantities.push(app.getStored().items[0].qty);
    return shareQuotation(id);
  });
  act(() => router.navigate(`/quotation/${app.getStored().id}`));
  await app.flushAsyncWork();
  app.api.failNext("sync.putDocument", createNetworkError());
  await app.press(/^Increase quantity/);
  expect(app.getStored().items[0].qty).toBe(1);

  await app.press("Share link");

  expect(sharedQuantities).toEqual([2]);
});

it.each([
  ["098765-43210", "919876543210"],
  ["+971 50 123 4567", "971501234567"],
  ["", ""],
])("opens WhatsApp for the phone %j with a ready message", async (phone, expectedNumber) => {
  const app = await renderQuotation({ customerFields: { phone } });
  const openUrl = jest.spyOn(app.device.links, "openUrl");
  await app.openSheet();

  await app.press("Send on WhatsApp");

  const [address, query] = openUrl.mock.calls[0][0].split("?text=");
  expect(address).toBe(`https://wa.me/${expectedNumber}`);
  expect(decodeURIComponent(query)).toBe(
    "Hello Lakeview Villa, here is your lighting quotation from Test Lighting (Q-2027-SM0042).\n" +
      `You can see every light, then accept or ask for changes:\n${app.getUrl()}`,
  );
});

it("suggests the share sheet when WhatsApp does not open", async () => {
  const app = await renderQuotation();
  jest.spyOn(app.device.links, "openUrl").mockRejectedValue(new Error("No handler"));
  await app.openSheet();

  await app.press("Send on WhatsApp");

  expect(screen.getByText("WhatsApp didn’t open. Try Share another way.")).toBeOnTheScreen();
});

it("hands the message to the system share sheet", async () => {
  const app = await renderQuotation();
  const shareText = jest.spyOn(app.device.sharing, "shareText");
  await app.openSheet();

  await app.press("Share another way");

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(app.getUrl()));
});

it("copies the link", async () => {
  const app = await renderQuotation();
  const copyText = jest.spyOn(app.device.sharing, "copyText");
  await app.openSheet();

  await app.press("Copy link");

  expect(copyText).toHaveBeenCalledWith(app.getUrl());
  expect(screen.getByText("Link copied")).toBeOnTheScreen();
});

it("previews through a preview URL", async () => {
  const app = await renderQuotation();
  const openUrl = jest.spyOn(app.device.links, "openUrl");
  await app.openSheet();

  await app.press(/^Preview as client/);

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`${app.getUrl()}/preview/`));
});

it("turns off the link after asking, and closes", async () => {
  const app = await renderQuotation();
  await app.openSheet();

  await app.press("Turn off link");
  await app.press("Turn off");

  expect(app.getStored()).toMatchObject({ shareToken: null, state: "sent" });
  expect(app.getPathname()).toBe("/more");
});

it("keeps the link when turning it off is cancelled", async () => {
  const app = await renderQuotation();
  await app.openSheet();

  await app.press("Turn off link");
  await app.press("Cancel");

  expect(app.getStored().shareToken).not.toBeNull();
});

it("needs a connection, and shares on Retry", async () => {
  const app = await renderQuotation();
  await app.setOnline(false);
  await app.openSheet();
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  expect(app.getStored().state).toBe("draft");

  await app.setOnline(true);
  await app.press("Retry");

  expect(screen.getByRole("button", { name: "Send on WhatsApp" })).toBeEnabled();
  expect(app.getStored().state).toBe("sent");
});

it("shows the server's reason for a refusal", async () => {
  const app = await renderQuotation();
  app.api.failNext("sharing.shareQuotation", new ApiError(403, "forbidden", "Not yours."));

  await app.openSheet();

  expect(screen.getByText("Not yours.")).toBeOnTheScreen();
});

it.each([
  [{ items: [] }, "Add an item to this quotation first."],
  [{ customerId: null }, "Add a customer to this quotation first."],
])("keeps the draft %j and says what is missing", async (quotationFields, expectedMessage) => {
  const app = await renderQuotation({ quotationFields });

  await app.openSheet();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.getStored().state).toBe("draft");
});

it("warns that an expired quotation cannot be accepted", async () => {
  const app = await renderQuotation({ quotationFields: { validUntil: "2020-01-31" } });

  await app.openSheet();

  expect(screen.getByText(/can’t accept it until you extend the date/)).toBeOnTheScreen();
});
