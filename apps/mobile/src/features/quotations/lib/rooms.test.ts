import { groupItemsByRoom, resolveRoom } from "./rooms";

const createItem = (room, qty = 1) => ({ room, qty, unitPrice: 1000, discountPct: 0, gstRate: 18 });

describe("groupItemsByRoom", () => {
  it("gives each room its own subtotal, in order of first appearance", () => {
    const items = [createItem("Living", 8), createItem("Bedroom", 4), createItem("Living", 1)];

    expect(groupItemsByRoom(items)).toMatchObject([
      { heading: "Living", subtotal: 9000 },
      { heading: "Bedroom", subtotal: 4000 },
    ]);
  });

  it("puts the items without a room last", () => {
    const groups = groupItemsByRoom([createItem(null), createItem("Living")]);

    expect(groups.map((group) => group.heading)).toEqual(["Living", "Other items"]);
  });

  it("has no heading when no item has a room", () => {
    expect(groupItemsByRoom([createItem(null)])).toMatchObject([{ room: null, heading: null }]);
  });

  it("has no groups when there are no items", () => {
    expect(groupItemsByRoom([])).toEqual([]);
  });
});

describe("resolveRoom", () => {
  it.each([
    [" living   ROOM ", "Living room"],
    ["Terrace ", "Terrace"],
    ["  ", null],
    [null, null],
  ])("resolves %j to %j", (text, expected) => {
    expect(resolveRoom(text, ["Living room"])).toBe(expected);
  });
});
