import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { ActivityEntry } from "@/api/engagement";

const MAX_NAME_LENGTH = 28;
const QUOTATION_ACTIONS = {
  opened: "opened your quotation",
  accepted: "accepted your quotation",
  changesRequested: "asked for changes",
};

/** Keeps the end of the sentence within a toast. */
function shortenName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH).join("").trimEnd()}…`
    : name;
}

/** Today, Yesterday, Friday 8 Jan */
export function formatDay(instant: string, now: Date): string {
  return (
    ["Today", "Yesterday"][differenceInCalendarDays(now, instant)] ?? format(instant, "EEEE d MMM")
  );
}

export function getActivityTitle(entry: ActivityEntry): string {
  switch (entry.linkKind) {
    case "quotation":
      return `${shortenName(entry.customerName ?? "Your client")} ${QUOTATION_ACTIONS[entry.kind]}`;
    case "lookbook":
      return "Someone opened your look-book";
    case "product":
      return "Someone opened your product link";
  }
}

export function getActivityHref(entry: ActivityEntry): string {
  return entry.quotationId
    ? `/quotation/${entry.quotationId}?tab=engagement`
    : `/sheet/product/${entry.productId}`;
}

/** A visit is announced on every heartbeat, and only its first announcement has no time yet. */
export function isNewActivity(entry: ActivityEntry): boolean {
  return entry.kind !== "opened" || (entry.isLive && entry.seconds === 0);
}

export function isUnread(entry: ActivityEntry, lastReadAt: string | null): boolean {
  return lastReadAt === null || Date.parse(entry.at) > Date.parse(lastReadAt);
}

/** Adds `entry`, or replaces the one with its id, keeping the newest first. */
export function upsertActivity(entries: ActivityEntry[], entry: ActivityEntry): ActivityEntry[] {
  return [entry, ...entries.filter(({ id }) => id !== entry.id)].sort(
    (first, second) => Date.parse(second.at) - Date.parse(first.at),
  );
}
