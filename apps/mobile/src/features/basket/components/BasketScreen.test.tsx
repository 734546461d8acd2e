import { buildBasket, buildProduct, MEMBER, TEST_PASSWORD } from "@dev/fake-api/builders";
import { pressButton } from "@dev/testing/pressButton";
import { renderApp } from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { createNetworkError } from "@/api/errors";

const IMAGE_URL = "/media/aaaaaaaaaaaaaaaaaaaaaa/large.jpg";
const PRODUCTS = [
  buildProduct({ name: "Halo Downlight", price: 1234, renderImageUrls: [IMAGE_URL] }),
  buildProduct({ name: "Kupol Pendant", price: 5678 }),
];

function renderBasket(products = PRODUCTS) {
  const baskets = [buildBasket({ productIds: PRODUCTS.map(({ id }) => id) })];
  return renderApp("/basket", { products, baskets });
}

function listProductNames() {
  return screen.queryAllByText(/^(Halo|Kupol) /).map((text) => text.props.children);
}

it("keeps an offline removal after a restart", async () => {
  const app = await renderBasket();
  await app.setOnline(false);
  await pressButton(app, "Remove Halo Downlight");
  await app.restart("/basket");
  expect(listProductNames()).toEqual(["Kupol Pendant"]);
});

it("restores a removed product to its position on Undo", async () => {
  const app = await renderBasket();
  await pressButton(app, "Remove Halo Downlight");
  await pressButton(app, "Undo");
  // FlashList recycles its cells, so only a fresh list is in tree order.
  await app.restart("/basket");
  expect(listProductNames()).toEqual(["Halo Downlight", "Kupol Pendant"]);
});

it("clears after a confirmation", async () => {
  const app = await renderBasket();
  await pressButton(app, "Clear");
  await pressButton(app, "Clear basket");
  expect(screen.getByText("Your basket is empty")).toBeOnTheScreen();
});

it("hides a product that left the catalog", async () => {
  await renderBasket(PRODUCTS.slice(1));
  expect(listProductNames()).toEqual(["Kupol Pendant"]);
});

it("creates one draft from five quick taps on Convert to quotation", async () => {
  const app = await renderBasket();
  const button = screen.getByRole("button", { name: /Convert to quotation/ });
  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    fireEvent.press(button);
  }
  await app.flushAsyncWork();
  await app.flushAsyncWork();
  const drafts = app.backend.getDocuments("quotations");
  expect(drafts.map(({ items }) => items.map((item) => item.unitPrice))).toEqual([[1234, 5678]]);
});

it("exports a PDF with its pictures while offline", async () => {
  const app = await renderBasket();
  const createPdf = jest.spyOn(app.device.printer, "createPdf");
  await app.flushAsyncWork();
  await app.setOnline(false);
  await pressButton(app, /Export PDF/);
  expect(createPdf).toHaveBeenCalledWith(
    expect.stringContaining('src="data:image/jpeg;base64,'),
    "Look-book - Test Lighting.pdf",
  );
});

it("keeps a product that the first sync has not delivered yet", async () => {
  const baskets = [buildBasket({ productIds: PRODUCTS.map(({ id }) => id) })];
  const app = await renderApp("/", { products: PRODUCTS, baskets, signedInAs: null });
  const { getChanges } = app.api.sync;
  jest.spyOn(app.api.sync, "getChanges").mockImplementation(async (cursor) => {
    if (cursor) {
      throw createNetworkError();
    }
    return { ...(await getChanges(cursor)), products: PRODUCTS.slice(0, 1), hasMore: true };
  });
  await app.user.paste(screen.getByLabelText("Email"), MEMBER.email);
  await app.user.paste(screen.getByLabelText("Password"), TEST_PASSWORD);
  await pressButton(app, "Sign in");
  await app.user.press(await screen.findByRole("tab", { name: "Basket, 1" }));
  await pressButton(app, "Remove Halo Downlight");
  await app.flushAsyncWork();
  expect(app.backend.getDocument("baskets", MEMBER.id).productIds).toEqual([PRODUCTS[1].id]);
});
