import { buildQuotation } from "@dev/fake-api/builders";
import {
  buildItem,
  CUSTOMER,
  renderEditor,
  renderQuotationApp,
  SHARED_FIELDS,
} from "@dev/testing/quotationScreens";
import { fireEvent, screen } from "@testing-library/react-native";

const draft = buildQuotation({ number: "Q-2025-SM0007" });
const viewed = buildQuotation({
  ...SHARED_FIELDS,
  number: "Q-2025-SM0042",
  customerId: CUSTOMER.id,
  items: [buildItem()],
});

const renderList = () => renderQuotationApp("/quotations", { quotations: [draft, viewed] });
const listRowLabels = () =>
  screen
    .queryAllByRole("button", { name: /, Q-\d{4}-/ })
    .map((row) => row.props.accessibilityLabel);

describe("Quotations", () => {
  it("opens one new draft from the empty state, however often it is tapped", async () => {
    const app = await renderQuotationApp("/quotations");
    expect(screen.getByText("No quotations yet")).toBeOnTheScreen();

    const button = screen.getByRole("button", { name: "New quotation" });
    for (let tapCount = 0; tapCount < 5; tapCount += 1) fireEvent.press(button);

    const quotations = await app.getSyncedQuotations();
    expect(quotations).toHaveLength(1);
    expect(app.getPathname()).toBe(`/quotation/${quotations[0].id}`);
  });

  it("can start a second draft after returning from the first", async () => {
    const app = await renderList();
    await app.press("New quotation");
    await app.press("Back");

    await app.press("New quotation");

    expect(await app.getSyncedQuotations()).toHaveLength(4);
  });

  it("shows the customer, total, state and last open of each quotation", async () => {
    await renderList();

    expect(listRowLabels()).toEqual([
      "Lakeview Villa, Q-2025-SM0042, ₹1,180.00, Viewed, Opened 8 Jan 2025",
      "No customer yet, Q-2025-SM0007, ₹0.00, Draft, Edited 6 Jan 2025",
    ]);
  });

  it("filters by state", async () => {
    const app = await renderList();

    await app.press("Draft 1");

    expect(listRowLabels()).toEqual([expect.stringContaining(draft.number)]);
  });

  it("leads from an empty filter back to all quotations", async () => {
    const app = await renderList();
    await app.press("Won 0");

    await app.press("Show all");

    expect(listRowLabels()).toHaveLength(2);
  });

  it("searches by phone number", async () => {
    const app = await renderList();

    await app.press("Search quotations");
    await app.fill("Customer, phone or number", "098765");

    expect(listRowLabels()).toEqual([expect.stringContaining(viewed.number)]);
  });

  it("shows an edit after returning from the editor", async () => {
    const app = await renderQuotationApp("/quotations", {
      quotations: [buildQuotation({ items: [buildItem()] })],
    });
    await app.press(/^No customer yet/);
    await app.press(/^Increase quantity/);

    await app.press("Back");

    expect(listRowLabels()).toEqual([expect.stringContaining("₹2,360.00")]);
  });

  it("marks an offline edit until it is synced", async () => {
    const app = await renderEditor();
    await app.setOnline(false);
    await app.press(/^Increase quantity/);
    await app.restart("/quotations");
    expect(listRowLabels()).toEqual([expect.stringContaining("Not synced yet")]);

    await app.setOnline(true);

    expect(listRowLabels()).toEqual([expect.not.stringContaining("Not synced yet")]);
  });

  it("marks a shared quotation that has unsaved changes", async () => {
    const app = await renderEditor(SHARED_FIELDS);
    await app.press(/^Increase quantity/);

    await app.restart("/quotations");

    expect(listRowLabels()).toEqual([
      expect.stringContaining("₹2,360.00, Viewed, Unsaved changes"),
    ]);
  });
});
