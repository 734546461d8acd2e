import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import type { CalendarDate } from "@/lib/dates";

/** `YYYY-MM` */
export type CalendarMonth = string;

const DAYS_PER_WEEK = 7;
/** The most weeks that a month spans. A fixed count keeps the month buttons in place. */
const WEEK_COUNT = 6;

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, "YYYY-MM".length);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return format(addMonths(parseISO(month), monthCount), "yyyy-MM");
}

/** January 2027 */
export function formatCalendarMonth(month: CalendarMonth): string {
  return format(parseISO(month), "MMMM yyyy");
}

/** Returns six weeks of cells, starting on a Sunday. A cell outside `month` has no date. */
export function listCalendarCells(
  month: CalendarMonth,
): { index: number; day: number; date: CalendarDate | null }[] {
  const firstDay = parseISO(month);
  const dayCount = getDaysInMonth(firstDay);
  return Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) => {
    const day = index - firstDay.getDay() + 1;
    const isInMonth = day >= 1 && day <= dayCount;
    return { index, day, date: isInMonth ? `${month}-${String(day).padStart(2, "0")}` : null };
  });
}
