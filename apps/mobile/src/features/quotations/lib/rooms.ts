import { calculateSubtotal, type PricedItem } from "./totals";

interface RoomItem {
  readonly room?: string | null;
}

export interface RoomGroup<Item> {
  /** Null for the items that have no room. */
  room: string | null;
  /** Null when no item of the quotation has a room. */
  heading: string | null;
  items: Item[];
  subtotal: number;
}

const NO_ROOM_HEADING = "Other items";
const COMMON_ROOMS = [
  "Living room",
  "Dining",
  "Bedroom",
  "Kitchen",
  "Foyer",
  "Bathroom",
  "Outdoor",
];

/** Returns the rooms of `items` in order of first appearance. */
export function listRooms(items: readonly RoomItem[]): string[] {
  const rooms = new Set<string>();
  for (const { room } of items) {
    if (room) rooms.add(room);
  }
  return [...rooms];
}

/** Groups `items` by room in order of first appearance. Items without a room come last. */
export function groupItemsByRoom<Item extends RoomItem & PricedItem>(
  items: readonly Item[],
): RoomGroup<Item>[] {
  const rooms = listRooms(items);
  const itemsByRoom = new Map<string | null, Item[]>([...rooms, null].map((room) => [room, []]));
  for (const item of items) itemsByRoom.get(item.room || null)?.push(item);

  return [...itemsByRoom]
    .filter(([, roomItems]) => roomItems.length > 0)
    .map(([room, roomItems]) => ({
      room,
      heading: rooms.length > 0 ? (room ?? NO_ROOM_HEADING) : null,
      items: roomItems,
      subtotal: calculateSubtotal(roomItems),
    }));
}

export function calculateRoomSubtotal(
  items: readonly (RoomItem & PricedItem)[],
  room: string | null,
): number {
  return calculateSubtotal(items.filter((item) => (item.room || null) === room));
}

/**
 * Returns the room for typed `text`, or null if it is blank. Reuses the spelling in `knownRooms`,
 * so that "living  room" does not start a second group beside "Living room".
 */
export function resolveRoom(
  text: string | null | undefined,
  knownRooms: readonly string[],
): string | null {
  const name = text?.trim().replace(/\s+/g, " ");
  if (!name) return null;
  return knownRooms.find((room) => room.toLowerCase() === name.toLowerCase()) ?? name;
}

/** Returns `rooms` followed by the common rooms, without repeats. */
export function suggestRooms(rooms: readonly string[]): string[] {
  const commonRooms = COMMON_ROOMS.map((room) => resolveRoom(room, rooms) ?? room);
  return [...new Set([...rooms, ...commonRooms])];
}
