import type { QuoteItem } from "@/api/types";
import { groupItemsByRoom } from "./rooms";

interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** `isFirst` and `isLast` are relative to the named rooms. */
export interface RoomRow extends RowPosition {
  kind: "room";
  key: string;
  room: string | null;
  heading: string;
}

/** `isFirst` and `isLast` are relative to the item's room. */
export interface ItemRow extends RowPosition {
  kind: "item";
  key: string;
  itemId: string;
}

/** Rows hold no quantities or prices, so an edit of those leaves the list's data unchanged. */
export type ListRow = RoomRow | ItemRow;

/** Compares two rows with the same `key`, which determines all their other fields. */
function isSameRow(left: ListRow, right: ListRow): boolean {
  return left.isFirst === right.isFirst && left.isLast === right.isLast;
}

/** Reuses the unchanged rows of `previousRows`, since FlashList compares rows by identity. */
export function listRows(
  items: readonly QuoteItem[],
  previousRows: readonly ListRow[] = [],
): ListRow[] {
  const previousByKey = new Map<string, ListRow>();
  for (const row of previousRows) previousByKey.set(row.key, row);
  const groups = groupItemsByRoom(items);
  const rows: ListRow[] = [];
  groups.forEach(({ room, heading, items: roomItems }, groupIndex) => {
    if (heading !== null) {
      const isLast = !groups[groupIndex + 1]?.room;
      const key = `room:${room ?? ""}`;
      rows.push({ kind: "room", key, room, heading, isFirst: groupIndex === 0, isLast });
    }
    roomItems.forEach(({ id }, index) => {
      const isLast = index === roomItems.length - 1;
      rows.push({ kind: "item", key: id, itemId: id, isFirst: index === 0, isLast });
    });
  });
  return rows.map((row) => {
    const previous = previousByKey.get(row.key);
    return previous && isSameRow(previous, row) ? previous : row;
  });
}

/** Returns whether `left` and `right` produce the same rows. */
export function hasSameRows(left: readonly QuoteItem[], right: readonly QuoteItem[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ id, room }, index) => id === right[index]?.id && room === right[index].room)
  );
}

export const getRowKey = (row: ListRow): string => row.key;
export const getRowKind = (row: ListRow): string => row.kind;
