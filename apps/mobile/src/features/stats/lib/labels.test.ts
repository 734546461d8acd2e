import {
  calculateChangePercent,
  formatWinRate,
  getBucketLabels,
} from "@/features/stats/lib/labels";

it.each([
  [0, 0, "–"],
  [0, 3, "0%"],
  [2, 1, "67%"],
])("gives %i won and %i lost a win rate of %s", (wonCount, lostCount, expected) => {
  expect(formatWinRate(wonCount, lostCount)).toBe(expected);
});

it.each([
  [118, 100, 18],
  [0, 100, -100],
  [100, 0, null],
])("compares %i with %i as %s percent", (value, previousValue, expected) => {
  expect(calculateChangePercent(value, previousValue)).toBe(expected);
});

it.each([
  ["week", false, "Week of 1 Feb"],
  ["month", false, "February 2027"],
  ["month", true, "This month"],
] as const)("labels a %s bucket (current: %s) as %s", (unit, isCurrent, expected) => {
  expect(getBucketLabels("2027-02-01", unit, isCurrent).label).toBe(expected);
});
