import { buildProduct } from "@dev/fake-api/builders";
import { listRows } from "./itemRows";
import { createItemFromProduct } from "./items";

function buildItem(id: string, room: string) {
  return createItemFromProduct(id, buildProduct(), { qty: 1, room });
}

const ITEMS = [buildItem("a", "Foyer"), buildItem("b", "Foyer"), buildItem("c", "Dining")];

test("replaces only the rows that an added item changes", () => {
  const previousRows = listRows(ITEMS);
  const rows = listRows([...ITEMS, buildItem("d", "Foyer")], previousRows);
  const replacedRows = rows.filter((row) => !previousRows.includes(row));
  expect(replacedRows.map(({ key }) => key)).toEqual(["b", "d"]);
});

test("returns equal rows with and without previousRows after a reorder", () => {
  const reversedItems = [...ITEMS].reverse();
  expect(listRows(reversedItems, listRows(ITEMS))).toEqual(listRows(reversedItems));
});
