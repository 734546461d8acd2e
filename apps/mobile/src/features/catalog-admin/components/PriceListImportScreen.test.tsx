import { ADMIN, buildProduct } from "@dev/fake-api/builders";
import { pressButton } from "@dev/testing/pressButton";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function chooseFile(byteCount = 1000) {
  const products = [buildProduct({ modelNo: "LS-DL12", price: 1000 })];
  const app = await renderApp("/admin/catalog/import", { signedInAs: ADMIN, products });
  jest.spyOn(app.device.documents, "pickSpreadsheet").mockResolvedValue({
    status: "picked",
    value: { uri: "file:///cache/list.csv", name: "list.csv", mimeType: "text/csv", byteCount },
  });
  await pressButton(app, "Choose a file");
  return app;
}

it("suggests columns, leaves the others out and treats MRP as including GST", async () => {
  await chooseFile();
  expect(screen.getByRole("button", { name: /^Code, .*Model number$/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Finish, .*Left out$/ })).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Prices include GST" })).toBeChecked();
});

it("sends the mapping that the admin corrected", async () => {
  const app = await chooseFile();
  const previewPriceList = jest.spyOn(app.api.catalogAdmin, "previewPriceList");
  await pressButton(app, /^Finish/);
  await app.user.press(screen.getByRole("radio", { name: /^Extra spec/ }));
  await pressButton(app, "Preview changes");
  expect(previewPriceList.mock.calls[0]?.[1].fields).toEqual([
    "modelNo",
    "name",
    "price",
    "extraSpec",
  ]);
});

it("previews changed and invalid rows with their reasons", async () => {
  const app = await chooseFile();
  await pressButton(app, "Preview changes");
  await pressButton(app, "Changed · 1");
  expect(screen.getByText("₹1,000 → ₹1,100")).toBeOnTheScreen();
  await pressButton(app, "Invalid · 1");
  expect(screen.getByText("Cell C4: “On request” is not a price.")).toBeOnTheScreen();
});

it("imports and reports the counts", async () => {
  const app = await chooseFile();
  await pressButton(app, "Preview changes");
  await pressButton(app, "Import 2 products");
  expect(screen.getByText("1 added, 1 updated")).toBeOnTheScreen();
});

it("stays on the preview when the import has no connection", async () => {
  const app = await chooseFile();
  await pressButton(app, "Preview changes");
  await app.setOnline(false);
  await pressButton(app, "Import 2 products");
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import 2 products" })).toBeEnabled();
});

it("refuses a file over 20 MB before sending it", async () => {
  await chooseFile(21 * 1024 * 1024);
  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
});
