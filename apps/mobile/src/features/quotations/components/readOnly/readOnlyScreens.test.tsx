import { ADMIN, buildQuotation, MEMBER } from "@dev/fake-api/builders";
import {
  buildItem,
  CUSTOMER,
  renderEditor,
  renderQuotationApp,
  SHARED_FIELDS,
} from "@dev/testing/quotationScreens";
import { screen } from "@testing-library/react-native";

describe("earlier versions", () => {
  async function renderUpdatedQuotation() {
    const app = await renderEditor(SHARED_FIELDS);
    await app.press(/^Increase quantity/);
    await app.press("Save and update link");
    await app.getSynced();
    return app;
  }

  it("copies the version that the client saw before to a new draft", async () => {
    const app = await renderUpdatedQuotation();

    await app.selectMenuAction("Earlier versions");
    await app.press(/Shared earlier, ₹2,360.00/);
    await app.press("Copy to new draft");

    expect(await app.getSyncedQuotations()).toMatchObject([
      { state: "viewed", grandTotal: 3540 },
      { state: "draft", grandTotal: 2360, customerId: CUSTOMER.id },
    ]);
  });

  it("needs a connection, and loads when it returns", async () => {
    const app = await renderUpdatedQuotation();
    await app.setOnline(false);
    await app.selectMenuAction("Earlier versions");
    expect(screen.getByText("Needs connection")).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByRole("button", { name: /Shared earlier/ })).toBeOnTheScreen();
  });
});

describe("a member's quotations", () => {
  const url = `/admin/member/${MEMBER.id}`;
  const quotation = buildQuotation({ customerId: CUSTOMER.id, items: [buildItem()] });

  it("shows an admin a quotation without any way to edit it", async () => {
    const app = await renderQuotationApp(url, { quotations: [quotation], signedInAs: ADMIN });

    await app.press(/^Lakeview Villa/);

    expect(screen.getByLabelText("Total, ₹1,180.00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Edit|Increase|Share|More)/ })).toBeNull();
  });

  it("loads older quotations on request", async () => {
    const older = buildQuotation({ state: "won", createdAt: "2024-01-01T00:00:00.000Z" });
    const quotations = [...Array.from({ length: 100 }, () => buildQuotation()), older];
    const app = await renderQuotationApp(url, { quotations, signedInAs: ADMIN });
    await app.press("Won");

    await app.press("Load older quotations");

    expect(screen.getByRole("button", { name: new RegExp(older.number) })).toBeOnTheScreen();
  });

  it("is not loaded for a member", async () => {
    await renderQuotationApp(url, { quotations: [quotation] });

    expect(screen.getByText(/Access denied/)).toBeOnTheScreen();
  });
});
