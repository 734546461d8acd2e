import { ADMIN, buildProduct } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

const IMAGES = ["/media/key/large.jpg"];
const PRODUCTS = [
  buildProduct({ modelNo: "LS-C", name: "Bare Spot" }),
  buildProduct({ modelNo: "LS-A", catalogImageUrls: IMAGES, renderImageUrls: IMAGES }),
  buildProduct({ modelNo: "LS-B", catalogImageUrls: IMAGES }),
];

const openCatalog = (products = PRODUCTS) =>
  renderApp("/admin/catalog", { signedInAs: ADMIN, products });

const getListedModels = () =>
  screen
    .queryAllByRole("button", { name: /LS-/ })
    .map((row) => /LS-\w/.exec(row.props.accessibilityLabel ?? row.props["aria-label"])?.[0]);

it.each([
  ["All · 3", ["LS-A", "LS-B", "LS-C"]],
  ["No photo · 1", ["LS-C"]],
  ["No render · 2", ["LS-B", "LS-C"]],
])("lists the products of the filter %s by model number", async (name, expectedModels) => {
  const app = await openCatalog();
  await app.user.press(screen.getByRole("button", { name }));
  expect(getListedModels()).toEqual(expectedModels);
});

it.each(["ls c", "spot bare"])("finds a product by “%s”", async (query) => {
  const app = await openCatalog();
  await app.user.paste(screen.getByLabelText("Search products"), query);
  await app.flushAsyncWork();
  expect(getListedModels()).toEqual(["LS-C"]);
});

it("says what to do with an empty catalog", async () => {
  await openCatalog([]);
  expect(screen.getByText("No products yet")).toBeOnTheScreen();
});

it("shows progress while reindexing", async () => {
  const app = await openCatalog();
  await app.user.press(screen.getByRole("button", { name: "Reindex" }));
  expect(await screen.findByRole("progressbar", { name: "Indexing" })).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(4500));
  expect(screen.getByText("2 photos indexed")).toBeOnTheScreen();
});
