import { create } from "zustand";
import type { ActivityEntry } from "@/api/engagement";

/** The visits that are in progress, by id. */
export const useLiveVisitStore = create<{ visits: ReadonlyMap<string, ActivityEntry> }>(() => ({
  visits: new Map(),
}));

export function addLiveVisit(entry: ActivityEntry): void {
  useLiveVisitStore.setState(({ visits }) => ({ visits: new Map(visits).set(entry.id, entry) }));
}

export function removeLiveVisit(visitId: string): void {
  useLiveVisitStore.setState(({ visits }) => ({
    visits: new Map([...visits].filter(([id]) => id !== visitId)),
  }));
}
