import { formatDuration, formatDurationCompact } from "@/features/engagement/lib/durations";

it.each([
  [0, "0 s", "0:00"],
  [9, "9 s", "0:09"],
  [60, "1 min", "1:00"],
  [372, "6 min 12 s", "6:12"],
  [3600, "1 h", "60:00"],
  [3935, "1 h 5 min", "65:35"],
])("formats %i seconds as %s and %s", (seconds, expected, expectedCompact) => {
  expect(formatDuration(seconds)).toBe(expected);
  expect(formatDurationCompact(seconds)).toBe(expectedCompact);
});
