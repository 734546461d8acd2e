import { buildProduct, buildQuotation, buildQuoteItem, MEMBER } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

const PRODUCT = buildProduct({ modelNo: "LS-DL12", cutOut: "", extraSpecs: { Finish: "White" } });

function renderSpecSheet(options = {}) {
  return renderApp(`/sheet/product/${PRODUCT.id}`, { products: [PRODUCT], ...options });
}

it("opens with one tap in the catalog while offline", async () => {
  const app = await renderApp("/catalog", { products: [PRODUCT] });
  await app.setOnline(false);
  await app.user.press(screen.getByRole("button", { name: /LS-DL12/ }));
  expect(screen.getByText("+ 18% GST")).toBeOnTheScreen();
});

it.each(["12 W", "3000K", "IP44", "Ø110 × H68 mm", "36°", "White", "94051100"])(
  "shows the spec value %s",
  async (value) => {
    await renderSpecSheet();
    expect(screen.getByText(value)).toBeOnTheScreen();
  },
);

it("omits a spec without a value", async () => {
  await renderSpecSheet();
  expect(screen.queryByText("Cut-out")).toBeNull();
});

it("copies the model number", async () => {
  const app = await renderSpecSheet();
  const copyText = jest.spyOn(app.device.sharing, "copyText");
  await app.user.press(screen.getByRole("button", { name: /Copy model number/ }));
  expect(copyText).toHaveBeenCalledWith("LS-DL12");
});

it("names the drafts that hold the product", async () => {
  const items = [buildQuoteItem({ productId: PRODUCT.id, qty: 4 })];
  await renderSpecSheet({ quotations: [buildQuotation({ number: "Q-2027-SM0007", items })] });
  expect(screen.getByText("Already in Q-2027-SM0007 (4)")).toBeOnTheScreen();
});

it("syncs the basket after Add to basket", async () => {
  const app = await renderSpecSheet();
  await app.user.press(screen.getByRole("button", { name: "Add to basket" }));
  await app.flushAsyncWork();
  await app.flushAsyncWork();
  expect(app.backend.getDocument("baskets", MEMBER.id).productIds).toEqual([PRODUCT.id]);
});

it("shares the link on Retry after Needs connection", async () => {
  const app = await renderSpecSheet();
  const shareText = jest.spyOn(app.device.sharing, "shareText");
  await app.setOnline(false);
  await app.user.press(screen.getByRole("button", { name: "Share" }));
  await screen.findByText("Needs connection");
  await app.setOnline(true);
  await app.user.press(screen.getByRole("button", { name: "Retry" }));
  await app.flushAsyncWork();
  expect(shareText).toHaveBeenCalledWith(expect.stringContaining("/s/"));
});

it("explains that a product was deleted", async () => {
  await renderSpecSheet({ products: [] });
  expect(screen.getByText("No longer in the catalog")).toBeOnTheScreen();
});
