import type { QuoteItem } from "@/api/types";
import { MAX_ITEM_COUNT, MAX_QTY, QuotationLimitError } from "./limits";
import { groupItemsByRoom, listRooms, resolveRoom } from "./rooms";

// Every function keeps the identity of the items that it does not change, because the editor's
// rows and the totals cache depend on it.

export type MoveOffset = -1 | 1;

function findMergeTarget(items: readonly QuoteItem[], item: QuoteItem): QuoteItem | undefined {
  if (item.productId === null) return undefined;
  const room = resolveRoom(item.room, listRooms(items));
  return items.find(
    (candidate) => candidate.productId === item.productId && candidate.room === room,
  );
}

function swapElements<Element>(list: readonly Element[], index: number, otherIndex: number) {
  const element = list[index];
  const otherElement = list[otherIndex];
  const swapped = [...list];
  if (element !== undefined && otherElement !== undefined) {
    swapped[index] = otherElement;
    swapped[otherIndex] = element;
  }
  return swapped;
}

/** A room's position is that of its first item, so removing that item must not expose a later one. */
function sortByRoom(items: readonly QuoteItem[]): QuoteItem[] {
  return groupItemsByRoom(items).flatMap((group) => group.items);
}

function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) {
    throw new QuotationLimitError(`A quotation holds up to ${MAX_ITEM_COUNT} items.`);
  }
}

/** Appends `newItems` in order, without merging. */
export function appendItems(
  items: readonly QuoteItem[],
  newItems: readonly QuoteItem[],
): QuoteItem[] {
  assertItemCount(items.length + newItems.length);
  const rooms = listRooms(items);
  const appended = newItems.map((item) => {
    const room = resolveRoom(item.room, rooms);
    if (room && !rooms.includes(room)) rooms.push(room);
    return { ...item, room };
  });
  return [...items, ...appended];
}

/** Appends `item`, or raises the quantity of the same product in the same room. */
export function addItem(items: readonly QuoteItem[], item: QuoteItem): QuoteItem[] {
  const target = findMergeTarget(items, item);
  if (!target) return appendItems(items, [item]);
  if (target.qty + item.qty > MAX_QTY) {
    throw new QuotationLimitError(
      `This quotation already has ${target.qty} of this light. The most for one item is ${MAX_QTY}.`,
    );
  }
  return updateItem(items, target.id, { qty: target.qty + item.qty });
}

/** Reverses `addItem(…, item)` and keeps the edits that were made since. */
export function undoAddItem(items: readonly QuoteItem[], item: QuoteItem): QuoteItem[] {
  const target = items.find(({ id }) => id === item.id) ?? findMergeTarget(items, item);
  if (!target) return [...items];
  return target.qty > item.qty
    ? updateItem(items, target.id, { qty: target.qty - item.qty })
    : removeItem(items, target.id);
}

export function updateItem(
  items: readonly QuoteItem[],
  itemId: string,
  changes: Partial<QuoteItem>,
): QuoteItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
}

export function stepItemQty(
  items: readonly QuoteItem[],
  itemId: string,
  increment: number,
): QuoteItem[] {
  return items.map((item) =>
    item.id === itemId
      ? { ...item, qty: Math.min(Math.max(item.qty + increment, 1), MAX_QTY) }
      : item,
  );
}

export function removeItem(items: readonly QuoteItem[], itemId: string): QuoteItem[] {
  return sortByRoom(items).filter((item) => item.id !== itemId);
}

/** Reverses `removeItem(previousItems, itemId)` and keeps the edits that were made since. */
export function restoreItem(
  items: readonly QuoteItem[],
  previousItems: readonly QuoteItem[],
  itemId: string,
): QuoteItem[] {
  const sortedItems = sortByRoom(previousItems);
  const index = sortedItems.findIndex(({ id }) => id === itemId);
  const item = sortedItems[index];
  if (!item || items.some(({ id }) => id === itemId)) return [...items];
  assertItemCount(items.length + 1);
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Moves an item to the end of `room`. */
export function moveItemToRoom(
  items: readonly QuoteItem[],
  itemId: string,
  room: string | null,
): QuoteItem[] {
  const item = items.find(({ id }) => id === itemId);
  return item ? appendItems(removeItem(items, itemId), [{ ...item, room }]) : [...items];
}

/** Swaps an item with its neighbour in the same room. */
export function moveItem(
  items: readonly QuoteItem[],
  itemId: string,
  offset: MoveOffset,
): QuoteItem[] {
  return groupItemsByRoom(items).flatMap((group) => {
    const index = group.items.findIndex(({ id }) => id === itemId);
    return swapElements(group.items, index, index + offset);
  });
}

/** Swaps a room, with all its items, with the neighbouring room. */
export function moveRoom(
  items: readonly QuoteItem[],
  room: string,
  offset: MoveOffset,
): QuoteItem[] {
  const groups = groupItemsByRoom(items);
  const index = groups.findIndex((group) => group.room === room);
  return swapElements(groups, index, index + offset).flatMap((group) => group.items);
}

/** Moves the items of `room` to the room named `newName`, which may already exist. */
export function renameRoom(
  items: readonly QuoteItem[],
  room: string | null,
  newName: string,
): QuoteItem[] {
  const otherRooms = listRooms(items).filter((candidate) => candidate !== room);
  const newRoom = resolveRoom(newName, otherRooms);
  return items.map((item) => (item.room === room ? { ...item, room: newRoom } : item));
}

export function getProductQty(items: readonly QuoteItem[], productId: string): number {
  return items.reduce((qty, item) => (item.productId === productId ? qty + item.qty : qty), 0);
}
