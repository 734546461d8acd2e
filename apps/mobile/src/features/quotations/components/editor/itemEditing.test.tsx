import { buildQuoteItem } from "@dev/fake-api/builders";
import { buildItem, DOWNLIGHT, PENDANT, renderEditor } from "@dev/testing/quotationScreens";
import { fireEvent, screen } from "@testing-library/react-native";
import * as itemSummaryModule from "../ItemSummary";

const getTotal = (amount) => screen.getByRole("button", { name: `Total with GST, ${amount}` });
const listNames = ({ items }) => items.map(({ nameSnapshot }) => nameSnapshot);

describe("totals", () => {
  it("shows the subtotal, GST and total of two lights at 10% off", async () => {
    const app = await renderEditor();

    await app.press("Edit Halo Downlight");
    await app.fill("Discount", "10");
    await app.press("Done · ₹1,800");

    expect(screen.getByLabelText("Subtotal, ₹1,800.00")).toBeOnTheScreen();
    expect(screen.getByLabelText("GST 18%, ₹324.00")).toBeOnTheScreen();
    expect(getTotal("₹2,124.00")).toBeOnTheScreen();
  });

  it.each([
    [{ qty: 1, unitPrice: 1024.85, discountPct: 50 }, "₹512.43"],
    [{ qty: 3, unitPrice: 64.22, discountPct: 100 }, "₹0.00"],
    [{ qty: 10, unitPrice: 1234567.89 }, "₹1,23,45,678.90"],
  ])("shows %j as %s", async (fields, expected) => {
    await renderEditor({ items: [buildQuoteItem({ ...fields, gstRate: 0 })] });

    expect(getTotal(expected)).toBeOnTheScreen();
  });

  it("applies the quote discount before each rate of GST", async () => {
    const app = await renderEditor({
      items: [
        buildQuoteItem({ unitPrice: 10000 }),
        buildQuoteItem({ unitPrice: 2000, gstRate: 5 }),
      ],
    });

    await app.press("Quote discount, None");
    await app.press("10% off");
    await app.press("Done");

    expect(getTotal("₹12,510.00")).toBeOnTheScreen();
    expect(await app.getSynced()).toMatchObject({ taxTotal: 1710, grandTotal: 12510 });
  });
});

describe("quantity", () => {
  it("counts every one of five quick taps", async () => {
    const app = await renderEditor();

    const button = screen.getByRole("button", { name: "Increase quantity of Halo Downlight" });
    for (let tapCount = 0; tapCount < 5; tapCount += 1) fireEvent.press(button);

    expect((await app.getSynced()).items).toMatchObject([{ qty: 7 }]);
  });

  it("renders no other row", async () => {
    const app = await renderEditor({ items: [buildItem(DOWNLIGHT), buildItem(PENDANT)] });
    const renderSummary = jest.spyOn(itemSummaryModule, "ItemSummary");
    // Mounts the rows again with the spy as their component type.
    await app.restart(app.url);
    renderSummary.mockClear();

    await app.press("Increase quantity of Halo Downlight");
    await app.getSynced();

    expect(renderSummary.mock.calls.map(([{ item }]) => item.nameSnapshot)).toEqual([
      "Halo Downlight",
    ]);
  });

  it("keeps the stored quantity when 10000 is typed", async () => {
    const app = await renderEditor();

    await app.fill("quantity of Halo Downlight", "10000");

    expect((await app.getSynced()).items).toMatchObject([{ qty: 2 }]);
  });
});

describe("item sheet", () => {
  it("saves a price as it is typed, without changing the catalog", async () => {
    const app = await renderEditor();

    await app.press("Edit Halo Downlight");
    await app.fill("Unit price", "900");

    expect((await app.getSynced()).items).toMatchObject([{ unitPrice: 900 }]);
    expect(app.backend.getDocument("products", DOWNLIGHT.id).price).toBe(1000);
  });

  it("shows an error for a 150% discount and does not keep the 15 typed on the way", async () => {
    const app = await renderEditor();

    await app.press("Edit Halo Downlight");
    await app.fill("Discount", "150");

    expect(screen.getByText("Enter 0 to 100, with up to two decimals")).toBeOnTheScreen();
    expect((await app.getSynced()).items).toMatchObject([{ discountPct: 0 }]);
  });

  it("asks before closing with an invalid field", async () => {
    const app = await renderEditor();
    await app.press("Edit Halo Downlight");
    await app.fill("Unit price", "12,5");

    await app.press("Close");

    expect(screen.getByText("One change isn't saved")).toBeOnTheScreen();
  });

  it("saves the GST rate, a typed room and a note", async () => {
    const app = await renderEditor();

    await app.press("Edit Halo Downlight");
    await app.press("5%", "tab");
    await app.press("Other room");
    await app.fill("Room name", "Pooja room");
    await app.fill("Note for the client", "Above the door");

    expect((await app.getSynced()).items).toMatchObject([
      { gstRate: 5, room: "Pooja room", note: "Above the door" },
    ]);
  });

  it("restores a removed item to its position on Undo", async () => {
    const app = await renderEditor({ items: [buildItem(DOWNLIGHT), buildItem(PENDANT)] });
    await app.press("Edit Halo Downlight");
    await app.press("Remove");
    expect(screen.queryByRole("button", { name: "Edit Halo Downlight" })).toBeNull();

    await app.press("Undo");

    expect(listNames(await app.getSynced())).toEqual(["Halo Downlight", "Kupol Pendant"]);
  });

  it("reports a failed save and keeps the stored item", async () => {
    const app = await renderEditor();
    jest.spyOn(app.device.storage, "setItems").mockRejectedValueOnce(new Error("disk full"));

    await app.press("Increase quantity of Halo Downlight");

    expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(getTotal("₹2,360.00")).toBeOnTheScreen();
  });
});

describe("adding items", () => {
  it("adds several products to a room without leaving the editor", async () => {
    const app = await renderEditor({ items: [] });

    await app.press("Add item");
    await app.press("Dining");
    await app.press(/HS-PD40/);
    await app.press(/HS-PD40/);
    await app.press(/LS-DL12/);
    await app.press("Done · 2 items");

    expect(app.getPathname()).toBe(app.url);
    expect(screen.getByRole("button", { name: /^Dining, ₹26,000.00/ })).toBeOnTheScreen();
  });

  it("adds a custom item", async () => {
    const app = await renderEditor({ items: [] });

    await app.press("Add custom item");
    await app.fill("Item name", "Installation");
    await app.fill("Unit price", "1,25,000");
    await app.press("Add to quotation");

    expect((await app.getSynced()).items).toMatchObject([
      { productId: null, nameSnapshot: "Installation", unitPrice: 125000, gstRate: 18 },
    ]);
  });
});

describe("rooms", () => {
  const items = [
    buildItem(DOWNLIGHT, { room: "Living", qty: 8 }),
    buildItem(DOWNLIGHT, { room: "Bedroom", qty: 4 }),
  ];

  it("shows a subtotal for each room", async () => {
    await renderEditor({ items });

    expect(screen.getByRole("button", { name: /^Living, ₹8,000.00/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Bedroom, ₹4,000.00/ })).toBeOnTheScreen();
  });

  it("renames a room", async () => {
    const app = await renderEditor({ items });

    await app.press(/^Living, /);
    await app.fill("Room name", "Lounge");
    await app.press("Save");

    expect((await app.getSynced()).items).toMatchObject([{ room: "Lounge" }, { room: "Bedroom" }]);
  });

  it("reorders rooms", async () => {
    const app = await renderEditor({ items });

    await app.selectMenuAction("Reorder items");
    await app.press("Move Bedroom up");

    expect((await app.getSynced()).items).toMatchObject([{ room: "Bedroom" }, { room: "Living" }]);
  });

  it("reorders items", async () => {
    const app = await renderEditor({ items: [buildItem(DOWNLIGHT), buildItem(PENDANT)] });

    await app.selectMenuAction("Reorder items");
    await app.press("Move Halo Downlight down");

    expect(listNames(await app.getSynced())).toEqual(["Kupol Pendant", "Halo Downlight"]);
  });
});

describe("catalog changes", () => {
  const products = [{ ...DOWNLIGHT, price: 1100 }];

  it("updates a draft's price on request", async () => {
    const app = await renderEditor({}, { products });

    await app.press("Review");
    await app.press("Update 1 price");

    expect((await app.getSynced()).items).toMatchObject([{ unitPrice: 1100 }]);
  });

  it("keeps the price and stops asking when the member declines", async () => {
    const app = await renderEditor({}, { products });

    await app.press("Review");
    await app.press("Keep my prices");

    expect(getTotal("₹2,360.00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Review" })).toBeNull();
  });

  it("makes no offer on a sent quotation", async () => {
    await renderEditor({ state: "sent" }, { products });

    expect(screen.queryByRole("button", { name: "Review" })).toBeNull();
  });

  it("shows a deleted product from its snapshot", async () => {
    await renderEditor({}, { products: [] });

    expect(screen.getByText("Halo Downlight")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Spec sheet/ })).toBeNull();
  });
});

it("adds one more on a tap on the added badge", async () => {
  const app = await renderEditor();
  await app.press("Add item");

  await app.user.press(screen.getByText("2 added"));
  await app.flushAsyncWork();

  expect(screen.getByText("3 added")).toBeOnTheScreen();
});
