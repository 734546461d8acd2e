import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import type { Quotation, QuotationState } from "@/api/types";
import { addCalendarDays, type CalendarDate, getCalendarDate } from "@/lib/dates";

const WEEK_COUNT = 8;
/** Longer than the chart and the month in any time zone. */
const RECENT_MS = 60 * 24 * 3_600_000;

export interface MemberStats {
  stateCounts: Record<QuotationState, number>;
  pipelineValue: number;
  monthWonValue: number;
  monthWonCount: number;
  /** The quotations created in each of the last eight weeks, which start on Monday. */
  weeks: { start: CalendarDate; quotationCount: number }[];
}

function sumTotals(quotations: readonly Quotation[]): number {
  return (
    quotations.reduce((paise, { grandTotal }) => paise + Math.round(grandTotal * 100), 0) / 100
  );
}

/** The server's Dashboard applies the same rules; test-cases/stats.json holds both to them. */
export function calculateMemberStats(
  allQuotations: readonly Quotation[],
  now: Date,
  timeZone: string,
): MemberStats {
  const quotations = allQuotations.filter((quotation) => !quotation.deleted);
  const today = getCalendarDate(now, timeZone);
  // Converting to a time zone is the slow step, so old timestamps skip it.
  const getRecentDate = (timestamp: string | null): CalendarDate =>
    timestamp && now.getTime() - Date.parse(timestamp) < RECENT_MS
      ? getCalendarDate(timestamp, timeZone)
      : "";

  const stateCounts = { draft: 0, sent: 0, viewed: 0, won: 0, lost: 0 };
  for (const { state } of quotations) {
    stateCounts[state] += 1;
  }
  const monthStart = `${today.slice(0, 7)}-01`;
  const monthWins = quotations.filter(
    ({ state, stateChangedAt }) => state === "won" && getRecentDate(stateChangedAt) >= monthStart,
  );
  const createdDates = quotations.map(({ createdAt }) => getRecentDate(createdAt));
  const currentWeekStart = addCalendarDays(today, 1 - getISODay(parseISO(today)));
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) => {
    const start = addCalendarDays(currentWeekStart, 7 * (index + 1 - WEEK_COUNT));
    const end = addCalendarDays(start, 7);
    const quotationCount = createdDates.filter((date) => date >= start && date < end).length;
    return { start, quotationCount };
  });
  return {
    stateCounts,
    pipelineValue: sumTotals(
      quotations.filter(({ state }) => state === "sent" || state === "viewed"),
    ),
    monthWonValue: sumTotals(monthWins),
    monthWonCount: monthWins.length,
    weeks,
  };
}
