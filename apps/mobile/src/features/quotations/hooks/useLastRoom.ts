import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { listRooms, resolveRoom } from "../lib/rooms";
import { getEditedContent } from "../lib/workingCopy";

const LAST_ROOM_KEY = "quotations/lastRoom";

interface LastRoom {
  quotationId: string;
  room: string;
}

/** A member quotes one room at a time, so the room of the last added product is preselected. */
export function useLastRoom() {
  const workspace = useWorkspace();

  function getRooms(quotationId: string | null): string[] {
    const content = quotationId === null ? undefined : getEditedContent(workspace, quotationId);
    return listRooms(content?.items ?? []);
  }

  /** Returns an empty string if the last product went to another quotation or to no room. */
  function getLastRoom(quotationId: string | null): string {
    const lastRoom = workspace.getLocalValue<LastRoom>(LAST_ROOM_KEY);
    if (lastRoom?.quotationId !== quotationId) return "";
    const rooms = getRooms(quotationId);
    const room = resolveRoom(lastRoom.room, rooms);
    return room !== null && rooms.includes(room) ? room : "";
  }

  function setLastRoom(quotationId: string, room: string): void {
    const lastRoom = workspace.getLocalValue<LastRoom>(LAST_ROOM_KEY);
    if (lastRoom?.quotationId === quotationId && lastRoom.room === room) return;
    // A failure loses only the preselection, and must not be reported as a failed add.
    workspace.setLocalValue<LastRoom>(LAST_ROOM_KEY, { quotationId, room }).catch(() => undefined);
  }

  return { getRooms, getLastRoom, setLastRoom };
}
