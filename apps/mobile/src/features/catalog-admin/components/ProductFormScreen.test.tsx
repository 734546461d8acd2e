import { ADMIN, buildProduct } from "@dev/fake-api/builders";
import { pressButton } from "@dev/testing/pressButton";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";
import { createNetworkError } from "@/api/errors";

const [FIRST_URL, SECOND_URL] = ["/media/first/large.jpg", "/media/second/large.jpg"];
const PRODUCT = buildProduct({
  modelNo: "LS-DL12",
  extraSpecs: { Finish: "White" },
  catalogImageUrls: [FIRST_URL, SECOND_URL],
});

async function fillFields(app, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await app.user.paste(screen.getByLabelText(label), text);
  }
}

async function openForm(buttonName: string | RegExp = /LS-DL12/) {
  const app = await renderApp("/admin/catalog", { signedInAs: ADMIN, products: [PRODUCT] });
  await pressButton(app, buttonName);
  return app;
}

async function saveChanges(app) {
  await pressButton(app, "Save changes");
  return app.backend.getDocument("products", PRODUCT.id);
}

it("creates a product and lists it", async () => {
  const app = await openForm("New product");
  await fillFields(app, { "Model number": "LS-NEW", Name: "Nova", "Price before GST": "1,25,000" });
  await pressButton(app, "Lumsara");
  await pressButton(app, "Add a spec");
  await fillFields(app, { Wattage: "7.5", "Spec 1": "Finish", "Value 1": "Brass" });
  await pressButton(app, "Add product");

  expect(app.getPathname()).toBe("/admin/catalog");
  expect(screen.getByRole("button", { name: "Nova, LS-NEW, ₹1,25,000" })).toBeOnTheScreen();
  expect(app.backend.getDocuments("products")).toContainEqual(
    expect.objectContaining({ brand: "Lumsara", wattage: 7.5, extraSpecs: { Finish: "Brass" } }),
  );
});

it("shows a duplicate model number as a field error", async () => {
  const app = await openForm("New product");
  await fillFields(app, { "Model number": "ls-dl12", Name: "Copy", "Price before GST": "1" });
  await pressButton(app, "Add product");
  expect(screen.getByRole("alert")).toHaveTextContent(/model number/);
  expect(app.backend.getDocuments("products")).toHaveLength(1);
});

it("keeps a price that another admin changed while the form was open", async () => {
  const app = await openForm();
  await fillFields(app, { Name: "Halo II" });
  app.backend.storeDocument("products", { ...PRODUCT, price: 1200, version: PRODUCT.version + 1 });
  await app.flushAsyncWork();
  expect(await saveChanges(app)).toMatchObject({ name: "Halo II", price: 1200 });
});

it("keeps the typed changes when there is no connection", async () => {
  const app = await openForm();
  await fillFields(app, { Name: "Halo II" });
  await app.setOnline(false);
  await saveChanges(app);
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();

  await app.setOnline(true);
  expect(await saveChanges(app)).toMatchObject({ name: "Halo II" });
});

it("asks before discarding changes", async () => {
  const app = await openForm();
  await fillFields(app, { Name: "Halo II" });
  await pressButton(app, "Back");
  await pressButton(app, "Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Halo II");

  await pressButton(app, "Back");
  await pressButton(app, "Discard");
  expect(app.getPathname()).toBe("/admin/catalog");
});

it("deletes a product after confirmation", async () => {
  const app = await openForm();
  await pressButton(app, "Delete product");
  await pressButton(app, "Delete");
  expect(screen.getByText("No products yet")).toBeOnTheScreen();
  expect(app.backend.getDocuments("products")).toEqual([]);
});

it("reorders photos", async () => {
  const app = await openForm();
  await pressButton(app, "Catalog photo 2");
  await pressButton(app, "Make main");
  expect((await saveChanges(app)).catalogImageUrls).toEqual([SECOND_URL, FIRST_URL]);
});

it("removes a photo", async () => {
  const app = await openForm();
  await pressButton(app, "Catalog photo 1");
  await pressButton(app, "Remove");
  expect((await saveChanges(app)).catalogImageUrls).toEqual([SECOND_URL]);
});

it("restores a removed photo to its position on Undo", async () => {
  const app = await openForm();
  await pressButton(app, "Catalog photo 1");
  await pressButton(app, "Remove");
  await pressButton(app, "Undo");
  expect((await saveChanges(app)).catalogImageUrls).toEqual([FIRST_URL, SECOND_URL]);
});

it("cannot save while the picker is still preparing photos", async () => {
  const app = await openForm();
  jest.spyOn(app.device.photos, "pickPhotos").mockReturnValue(new Promise(() => undefined));
  await pressButton(app, "Add client renders");
  await pressButton(app, "Choose from gallery");
  expect(screen.getByRole("button", { name: "Uploading pictures" })).toBeDisabled();
});

it("does not save until a failed upload is retried", async () => {
  const app = await openForm();
  app.api.failNext("media.uploadImage", createNetworkError());
  await pressButton(app, "Add client renders");
  await pressButton(app, "Choose from gallery");
  await saveChanges(app);
  expect(screen.getByText(/Retry or remove/)).toBeOnTheScreen();

  await pressButton(app, "Failed client render");
  await pressButton(app, "Retry");
  expect((await saveChanges(app)).renderImageUrls).toHaveLength(1);
});
