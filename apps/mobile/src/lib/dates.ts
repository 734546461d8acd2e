import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** `YYYY-MM-DD`, without a time or a time zone. */
export type CalendarDate = string;
type Instant = Date | number | string;

export const DEFAULT_TIME_ZONE = "Asia/Kolkata";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

// Constructing a DateTimeFormat costs far more than using one.
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let dateFormat = dateFormatsByTimeZone.get(timeZone);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
    dateFormatsByTimeZone.set(timeZone, dateFormat);
  }
  return dateFormat;
}

export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  // Some Hermes builds for iOS know this zone only as Asia/Calcutta. It has no daylight saving.
  if (timeZone === DEFAULT_TIME_ZONE) {
    return new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
  }
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split("/");
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return format(addDays(parseISO(date), dayCount), "yyyy-MM-dd");
}

/** A quotation is valid to the end of `validUntil` in `timeZone`. */
export function isExpired(validUntil: CalendarDate, now: Instant, timeZone: string): boolean {
  return getCalendarDate(now, timeZone) > validUntil;
}

/** 26 Jan 2027 */
export function formatCalendarDate(date: CalendarDate): string {
  return format(parseISO(date), "d MMM yyyy");
}

function formatShortDate(date: Date, now: Date): string {
  return format(date, date.getFullYear() === now.getFullYear() ? "d MMM" : "d MMM yyyy");
}

/** just now, 5 min ago, 2 hours ago, yesterday, Friday, 4 Jan */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const date = new Date(instant);
  const nowDate = new Date(now);
  const elapsedMs = nowDate.getTime() - date.getTime();
  if (elapsedMs < MINUTE_MS) {
    return "just now";
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  const dayCount = differenceInCalendarDays(nowDate, date);
  if (dayCount === 0) {
    const hourCount = Math.floor(elapsedMs / HOUR_MS);
    return hourCount === 1 ? "1 hour ago" : `${hourCount} hours ago`;
  }
  if (dayCount === 1) {
    return "yesterday";
  }
  return dayCount < 7 ? format(date, "EEEE") : formatShortDate(date, nowDate);
}

/** Today, 9:39 am; Sat, 7:42 pm; 4 Jan, 7:42 pm */
export function formatDateTime(instant: Instant, now: Instant): string {
  const date = new Date(instant);
  const nowDate = new Date(now);
  const dayCount = differenceInCalendarDays(nowDate, date);
  const time = format(date, "h:mm aaa");
  if (dayCount === 0) {
    return `Today, ${time}`;
  }
  return `${dayCount > 0 && dayCount < 7 ? format(date, "EEE") : formatShortDate(date, nowDate)}, ${time}`;
}
