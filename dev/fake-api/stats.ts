import type { Dashboard, StatsApi } from "@/api/stats";
import type { Quotation } from "@/api/types";
import { calculateMemberStats } from "@/features/stats/lib/memberStats";
import { addCalendarDays, getCalendarDate } from "@/lib/dates";
import type { FakeBackend } from "./backend";
import type { FakeContext } from "./context";

const DAY_COUNTS = { "30d": 30, "90d": 90, year: 365 };

/** A simplified Dashboard: it always charts eight weeks, and has no viewing times. */
function buildDashboard(backend: FakeBackend, dayCount: number): Dashboard {
  const { timeZone } = backend.company;
  const now = new Date();
  const periodStart = addCalendarDays(getCalendarDate(now, timeZone), 1 - dayCount);
  const allQuotations = backend.getDocuments("quotations");

  const listDecided = (quotations: Quotation[], state: string, start: string, end = "9999") =>
    quotations.filter((quotation) => {
      const date = getCalendarDate(quotation.stateChangedAt ?? 0, timeZone);
      return quotation.state === state && date >= start && date < end;
    });
  const sumWon = (quotations: Quotation[], start: string, end?: string) =>
    listDecided(quotations, "won", start, end).reduce((sum, won) => sum + won.grandTotal, 0);
  const isInPeriod = ({ createdAt }: Quotation) =>
    getCalendarDate(createdAt, timeZone) >= periodStart;

  function getPerformance(quotations: Quotation[]): Dashboard["totals"] {
    const { pipelineValue, stateCounts } = calculateMemberStats(quotations, now, timeZone);
    return {
      pipelineValue,
      stateCounts,
      quotationCount: quotations.filter(isInPeriod).length,
      wonValue: sumWon(quotations, periodStart),
      wonCount: listDecided(quotations, "won", periodStart).length,
      lostCount: listDecided(quotations, "lost", periodStart).length,
    };
  }

  const sentQuotations = allQuotations.filter(isInPeriod).filter(({ state }) => state !== "draft");
  return {
    totals: getPerformance(allQuotations),
    previousWonValue: sumWon(allQuotations, addCalendarDays(periodStart, -dayCount), periodStart),
    bucketUnit: "week",
    buckets: calculateMemberStats(allQuotations, now, timeZone).weeks.map((week) => ({
      ...week,
      wonValue: sumWon(allQuotations, week.start, addCalendarDays(week.start, 7)),
    })),
    members: backend.users.map(({ id, name, active }) => ({
      ...getPerformance(allQuotations.filter(({ ownerId }) => ownerId === id)),
      id,
      name,
      active,
    })),
    mostQuoted: backend
      .getDocuments("products")
      .map(({ id, name, modelNo, renderImageUrls }) => ({
        id,
        name,
        modelNo,
        imageUrl: renderImageUrls[0] ?? null,
        value: sentQuotations.filter(({ items }) => items.some((item) => item.productId === id))
          .length,
      }))
      .filter(({ value }) => value > 0)
      .sort((first, second) => second.value - first.value)
      .slice(0, 5),
    mostViewed: [],
  };
}

export function createFakeStatsApi({ backend, requireAdmin }: FakeContext): StatsApi {
  return {
    async getDashboard(period) {
      requireAdmin();
      return buildDashboard(backend, DAY_COUNTS[period]);
    },
  };
}
