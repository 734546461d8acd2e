import { ADMIN, buildCompany } from "@dev/fake-api/builders";
import { pressButton } from "@dev/testing/pressButton";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

function renderCompany() {
  return renderApp("/admin/company", { signedInAs: ADMIN, company: buildCompany({ gstin: null }) });
}

it("saves a GSTIN in its canonical form", async () => {
  const app = await renderCompany();
  await app.user.paste(screen.getByLabelText("GSTIN"), "29 abcde 1234 f1zw");
  await pressButton(app, "Save");
  expect(app.backend.company.gstin).toBe("29ABCDE1234F1ZW");
});

it("refuses a GSTIN with a wrong check character", async () => {
  const app = await renderCompany();
  await app.user.paste(screen.getByLabelText("GSTIN"), "29ABCDE1234F1Z5");
  await pressButton(app, "Save");
  expect(screen.getByText("Check the 15 characters of this GSTIN")).toBeOnTheScreen();
});

it("previews the name as it is typed", async () => {
  const app = await renderCompany();
  await app.user.paste(screen.getByLabelText("Company name"), "Deep Jyoti Lights");
  expect(screen.getByText("Deep Jyoti Lights")).toBeOnTheScreen();
});

it("saves an uploaded logo", async () => {
  const app = await renderCompany();
  await pressButton(app, "Add logo");
  await pressButton(app, "Save");
  expect(app.backend.company.logoUrl).toMatch(/^\/media\//);
});

it("keeps the typed text when saving fails offline", async () => {
  const app = await renderCompany();
  await app.user.paste(screen.getByLabelText("Company name"), "Deep Jyoti Lights");
  await app.setOnline(false);
  await pressButton(app, "Save");
  expect(screen.getByLabelText("Company name")).toHaveDisplayValue("Deep Jyoti Lights");
});
