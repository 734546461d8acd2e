import fc from "fast-check";
import rupeeCases from "../../../../test-cases/rupees.json";
import { formatRupees, formatRupeesCompact, formatRupeesShort, parseAmount } from "./money";

it.each(rupeeCases)("formats $amount as $exact", ({ amount, exact }) => {
  expect(formatRupees(amount)).toBe(exact);
});

it.each(rupeeCases)("formats $amount as $short without zero paise", ({ amount, short }) => {
  expect(formatRupeesShort(amount)).toBe(short);
});

it.each([
  [86_140.4, "₹86,140"],
  [4_860_000, "₹48.6 L"],
  [9_999_999, "₹1.00 Cr"],
  [12_500_000, "₹1.25 Cr"],
])("abbreviates %d as %s", (amount, expected) => {
  expect(formatRupeesCompact(amount)).toBe(expected);
});

it.each([
  ["1,25,000", 125_000],
  ["125,000", 125_000],
  ["₹ 1250", 1250],
  ["Rs. 950/-", 950],
  [" 1250.5 ", 1250.5],
  [".5", 0.5],
])("parses %j as %d", (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each(["", "1,25", "12,5", "1.250", "1.2.3", "-5", "1e3", "12.", "abc", "1 250"])(
  "rejects %j",
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

it("parses every amount that it formats", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999 }), (paise) => {
      expect(parseAmount(formatRupees(paise / 100))).toBe(paise / 100);
    }),
    { seed: 1 },
  );
});
