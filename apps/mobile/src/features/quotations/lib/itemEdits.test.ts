import { buildQuoteItem } from "@dev/fake-api/builders";
import {
  addItem,
  appendItems,
  moveItem,
  moveItemToRoom,
  moveRoom,
  removeItem,
  renameRoom,
  restoreItem,
  stepItemQty,
  undoAddItem,
} from "./itemEdits";
import { groupItemsByRoom, listRooms } from "./rooms";

const buildDownlight = (fields) => buildQuoteItem({ productId: "downlight", ...fields });
const listIds = (items) => items.map(({ id }) => id);

const ITEMS = [
  buildQuoteItem({ id: "a", room: "Living" }),
  buildQuoteItem({ id: "b", room: "Dining" }),
  buildQuoteItem({ id: "c", room: "Living" }),
];

describe("addItem", () => {
  it("raises the quantity of the same product in the same room and keeps its price", () => {
    const items = [buildDownlight({ room: "Living", qty: 8, unitPrice: 900 })];

    expect(addItem(items, buildDownlight({ room: "living ", qty: 2 }))).toMatchObject([
      { room: "Living", qty: 10, unitPrice: 900 },
    ]);
  });

  it("keeps one product in two rooms as two items with their own subtotals", () => {
    const living = addItem([], buildDownlight({ room: "Living", qty: 8 }));
    const items = addItem(living, buildDownlight({ room: "Bedroom", qty: 4 }));

    expect(groupItemsByRoom(items)).toMatchObject([
      { room: "Living", subtotal: 8000 },
      { room: "Bedroom", subtotal: 4000 },
    ]);
  });

  it("never merges custom items", () => {
    expect(addItem([buildQuoteItem()], buildQuoteItem())).toHaveLength(2);
  });

  it("refuses a merged quantity above 9999", () => {
    expect(() => addItem([buildDownlight({ qty: 9999 })], buildDownlight())).toThrow(
      "The most for one item is 9999",
    );
  });
});

describe("appendItems", () => {
  it("keeps repeated products as separate items, in order", () => {
    const items = appendItems([buildDownlight({ qty: 1 })], [buildDownlight({ qty: 2 })]);

    expect(items.map(({ qty }) => qty)).toEqual([1, 2]);
  });

  it("refuses the 501st item", () => {
    const items = appendItems([], Array.from({ length: 500 }, buildQuoteItem));

    expect(() => appendItems(items, [buildQuoteItem()])).toThrow("holds up to 500 items");
  });
});

describe("undoAddItem", () => {
  it("removes an item that was appended", () => {
    const item = buildDownlight({ qty: 2 });

    expect(undoAddItem(addItem([], item), item)).toEqual([]);
  });

  it("lowers a quantity that was merged", () => {
    const item = buildDownlight({ qty: 2 });

    expect(undoAddItem(addItem([buildDownlight({ qty: 8 })], item), item)).toMatchObject([
      { qty: 8 },
    ]);
  });
});

describe("stepItemQty", () => {
  it.each([
    [1, -1],
    [9999, 1],
  ])("keeps %i when a step of %i would leave the range", (qty, increment) => {
    expect(stepItemQty([buildQuoteItem({ id: "a", qty })], "a", increment)).toMatchObject([
      { qty },
    ]);
  });
});

describe("removeItem and restoreItem", () => {
  it("keeps the order of the rooms when a room's first item is removed", () => {
    expect(listRooms(removeItem(ITEMS, "a"))).toEqual(["Living", "Dining"]);
  });

  it("restores an item to its position", () => {
    expect(listIds(restoreItem(removeItem(ITEMS, "c"), ITEMS, "c"))).toEqual(["a", "c", "b"]);
  });

  it("does not restore an item twice", () => {
    expect(restoreItem(ITEMS, ITEMS, "c")).toHaveLength(3);
  });
});

describe("reordering", () => {
  it("moves an item within its room", () => {
    expect(listIds(moveItem(ITEMS, "c", -1))).toEqual(["c", "a", "b"]);
  });

  it("does not move an item out of its room", () => {
    expect(listIds(moveItem(ITEMS, "c", 1))).toEqual(["a", "c", "b"]);
  });

  it("moves a room with its items", () => {
    expect(listIds(moveRoom(ITEMS, "Dining", -1))).toEqual(["b", "a", "c"]);
  });

  it("moves an item to the end of another room", () => {
    expect(moveItemToRoom(ITEMS, "a", "dining")).toMatchObject([
      { id: "c", room: "Living" },
      { id: "b", room: "Dining" },
      { id: "a", room: "Dining" },
    ]);
  });
});

describe("renameRoom", () => {
  it.each([
    ["Lounge", ["Lounge", "Dining"]],
    ["LIVING", ["LIVING", "Dining"]],
    ["dining", ["Dining"]],
    ["", ["Dining"]],
  ])("renaming Living to %j leaves the rooms %j", (name, expected) => {
    expect(listRooms(renameRoom(ITEMS, "Living", name))).toEqual(expected);
  });
});
