import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { Dashboard } from "@/api/stats";
import type { CalendarDate } from "@/lib/dates";

/** The share of decided quotations that were won. */
export function formatWinRate(wonCount: number, lostCount: number): string {
  const decidedCount = wonCount + lostCount;
  return decidedCount === 0 ? "–" : `${Math.round((100 * wonCount) / decidedCount)}%`;
}

/** Returns null when there is nothing to compare with. */
export function calculateChangePercent(value: number, previousValue: number): number | null {
  return previousValue > 0 ? Math.round((100 * (value - previousValue)) / previousValue) : null;
}

export function getBucketLabels(
  start: CalendarDate,
  unit: Dashboard["bucketUnit"],
  isCurrent: boolean,
): { label: string; axisLabel: string } {
  if (isCurrent) {
    return { label: `This ${unit}`, axisLabel: `This ${unit}` };
  }
  const date = parseISO(start);
  if (unit === "month") {
    return { label: format(date, "MMMM yyyy"), axisLabel: format(date, "MMM") };
  }
  return { label: `Week of ${format(date, "d MMM")}`, axisLabel: format(date, "d MMM") };
}
