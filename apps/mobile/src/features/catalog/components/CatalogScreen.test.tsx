import { ADMIN, buildProduct } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

const PRODUCTS = [
  buildProduct({ name: "Halo Downlight", brand: "Lumsara", type: "Downlight" }),
  buildProduct({ name: "Kupol Pendant", brand: "Halvik", type: "Pendant" }),
  buildProduct({ name: "Venu Pendant", brand: "Kaavira", type: "Pendant" }),
];

function listProductNames() {
  return screen.getAllByText(/^(Halo|Kupol|Venu) /).map((text) => text.props.children);
}

async function selectBrand(app, brand) {
  await app.user.press(screen.getByRole("button", { name: "All brands" }));
  await app.user.press(screen.getByRole("radio", { name: new RegExp(brand) }));
}

it("filters by type", async () => {
  const app = await renderApp("/catalog", { products: PRODUCTS });
  await app.user.press(screen.getByRole("button", { name: "Pendant" }));
  expect(listProductNames()).toEqual(["Kupol Pendant", "Venu Pendant"]);
});

it("filters by brand and type together", async () => {
  const app = await renderApp("/catalog", { products: PRODUCTS });
  await app.user.press(screen.getByRole("button", { name: "Pendant" }));
  await selectBrand(app, "Kaavira");
  expect(listProductNames()).toEqual(["Venu Pendant"]);
});

it("drops a type that the chosen brand does not have", async () => {
  const app = await renderApp("/catalog", { products: PRODUCTS });
  await app.user.press(screen.getByRole("button", { name: "Pendant" }));
  await selectBrand(app, "Lumsara");
  expect(listProductNames()).toEqual(["Halo Downlight"]);
});

it("adds a product to the basket on a long press", async () => {
  const app = await renderApp("/catalog", { products: PRODUCTS });
  await app.user.longPress(screen.getByRole("button", { name: /Kupol Pendant/ }));
  expect(await screen.findByRole("tab", { name: "Basket, 1" })).toBeOnTheScreen();
});

it("plays a haptic when a long press adds a product", async () => {
  const app = await renderApp("/catalog", { products: PRODUCTS });
  const playSuccess = jest.spyOn(app.device.haptics, "playSuccess");
  await app.user.longPress(screen.getByRole("button", { name: /Kupol Pendant/ }));
  await app.flushAsyncWork();
  expect(playSuccess).toHaveBeenCalledTimes(1);
});

it("leads an admin from an empty catalog to Catalog admin", async () => {
  const app = await renderApp("/catalog", { signedInAs: ADMIN });
  await app.user.press(screen.getByRole("button", { name: "Add products" }));
  expect(app.getPathname()).toBe("/admin/catalog");
});
