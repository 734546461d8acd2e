import expiryCases from "../../../../test-cases/expiry.json";
import {
  addCalendarDays,
  formatCalendarDate,
  formatDateTime,
  formatRelativeTime,
  isExpired,
} from "./dates";

const NOW = new Date(2027, 0, 11, 15, 0);

it.each(expiryCases)("gives expired=$expired at $now in $timeZone", (expiryCase) => {
  expect(isExpired(expiryCase.validUntil, expiryCase.now, expiryCase.timeZone)).toBe(
    expiryCase.expired,
  );
});

it("adds days across the end of a month", () => {
  expect(addCalendarDays("2027-01-31", 29)).toBe("2027-03-01");
});

it("formats a calendar date without shifting it", () => {
  expect(formatCalendarDate("2027-01-31")).toBe("31 Jan 2027");
});

it.each([
  [new Date(2027, 0, 11, 15, 5), "just now"],
  [new Date(2027, 0, 11, 14, 55), "5 min ago"],
  [new Date(2027, 0, 11, 13, 0), "2 hours ago"],
  [new Date(2027, 0, 10, 20, 0), "yesterday"],
  [new Date(2027, 0, 8, 9, 0), "Friday"],
  [new Date(2027, 0, 4, 9, 0), "4 Jan"],
  [new Date(2026, 11, 28, 9, 0), "28 Dec 2026"],
])("describes %s as %s", (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 11, 9, 39), "Today, 9:39 am"],
  [new Date(2027, 0, 9, 19, 42), "Sat, 7:42 pm"],
  [new Date(2027, 0, 4, 19, 42), "4 Jan, 7:42 pm"],
])("formats %s as %s", (instant, expected) => {
  expect(formatDateTime(instant, NOW)).toBe(expected);
});
