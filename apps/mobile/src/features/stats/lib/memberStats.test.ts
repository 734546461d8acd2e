import { buildQuotation } from "@dev/fake-api/builders";
import type { Quotation } from "@/api/types";
import { calculateMemberStats } from "@/features/stats/lib/memberStats";
import cases from "../../../../../../test-cases/stats.json";

it.each(cases)(
  "gives the Dashboard's figures for $name",
  ({ quotations, now, timeZone, expected }) => {
    const documents = quotations.map((fields) => buildQuotation(fields as Partial<Quotation>));

    const stats = calculateMemberStats(documents, new Date(now), timeZone);

    expect({
      stateCounts: stats.stateCounts,
      pipelineValue: stats.pipelineValue,
      monthWonValue: stats.monthWonValue,
      firstWeekStart: stats.weeks[0]?.start,
      weeklyCounts: stats.weeks.map((week) => week.quotationCount),
    }).toEqual(expected);
  },
);
