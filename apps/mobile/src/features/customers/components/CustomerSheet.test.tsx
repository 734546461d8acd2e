import { buildQuotation } from "@dev/fake-api/builders";
import { CUSTOMER, renderEditor } from "@dev/testing/quotationScreens";
import { screen } from "@testing-library/react-native";

const CONTACT = {
  id: "contact-1",
  name: "Cedar House (pays late)",
  phones: [
    { label: "mobile", number: "090000 00011" },
    { label: "work", number: "+971 50 123 4567" },
  ],
  emails: [],
};

async function renderCustomerSheet() {
  const app = await renderEditor({ customerId: null });
  await app.press(/^Add customer/);
  return app;
}

async function getSyncedCustomer(app) {
  const { customerId } = await app.getSynced();
  return app.backend.getDocument("customers", customerId);
}

describe("Customer", () => {
  it("saves a typed name and phone number", async () => {
    const app = await renderCustomerSheet();

    await app.fill("Name", "शर्मा निवास");
    await app.fill("Phone", "090000-00012");
    await app.press("Save customer");

    expect(await getSyncedCustomer(app)).toMatchObject({
      name: "शर्मा निवास",
      phone: "+91 90000 00012",
    });
  });

  it("shows the error of an incomplete phone number and saves nothing", async () => {
    const app = await renderCustomerSheet();

    await app.fill("Name", "Studio Ochre");
    await app.fill("Phone", "90000");
    await app.press("Save customer");

    expect(screen.getByText(/Enter a 10-digit number/)).toBeOnTheScreen();
    expect(await app.getSynced()).toMatchObject({ customerId: null });
  });

  it("chooses an earlier customer", async () => {
    const app = await renderCustomerSheet();

    await app.fill("Name", "lake");
    await app.press("Lakeview Villa, +91 98765 43210");

    expect(await app.getSynced()).toMatchObject({ customerId: CUSTOMER.id });
  });

  it("reuses an earlier customer whose name and number are typed again", async () => {
    const app = await renderCustomerSheet();

    await app.fill("Name", "Lakeview villa");
    await app.fill("Phone", "9876543210");
    await app.press("Save customer");

    expect(await app.getSynced()).toMatchObject({ customerId: CUSTOMER.id });
  });

  it("imports a contact with the chosen number and the confirmed name", async () => {
    const app = await renderCustomerSheet();
    jest
      .spyOn(app.device.contacts, "pickContact")
      .mockResolvedValue({ status: "picked", value: CONTACT });

    await app.press("Import from Contacts");
    await app.press("+971 50 123 4567, work", "radio");
    await app.fill("Name", "Cedar House");
    await app.press("Save customer");

    expect(await getSyncedCustomer(app)).toMatchObject({
      name: "Cedar House",
      phone: "+971 50 123 4567",
      sourceContactId: "contact-1",
    });
  });

  it("says that manual entry still works when Contacts is denied", async () => {
    const app = await renderCustomerSheet();
    jest.spyOn(app.device.contacts, "pickContact").mockResolvedValue({ status: "denied" });

    await app.press("Import from Contacts");

    expect(screen.getByText(/You can still type the name and phone/)).toBeOnTheScreen();
  });

  it("asks before it discards typed details", async () => {
    const app = await renderCustomerSheet();
    await app.fill("Name", "Studio Ochre");

    await app.press("Close");
    await app.press("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Studio Ochre");
  });

  it("warns that an edit also changes the customer's other quotations", async () => {
    const app = await renderEditor();
    app.backend.storeDocument("quotations", buildQuotation({ customerId: CUSTOMER.id }));
    await app.flushAsyncWork();

    await app.press(/^Lakeview Villa, \+91/);

    expect(screen.getByText(/also show on 1 other quotation/)).toBeOnTheScreen();
  });

  it("leaves the earlier customer unchanged when a different one is entered", async () => {
    const app = await renderEditor();
    await app.press(/^Lakeview Villa, \+91/);

    await app.press("Choose a different customer");
    await app.fill("Name", "Studio Ochre");
    await app.press("Save customer");

    expect(await getSyncedCustomer(app)).toMatchObject({ name: "Studio Ochre", phone: "" });
    expect(app.backend.getDocument("customers", CUSTOMER.id).name).toBe("Lakeview Villa");
  });
});
