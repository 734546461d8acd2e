import Big from "big.js";
import fc from "fast-check";
import totalsCases from "../../../../../../test-cases/totals.json";
import { calculateLineTotal, calculateTotals } from "./totals";

const createItem = (fields) => ({
  qty: 1,
  unitPrice: 1000,
  discountPct: 0,
  gstRate: 18,
  ...fields,
});
const createDecimal = (max) => fc.integer({ min: 0, max }).map((hundredths) => hundredths / 100);

describe("calculateTotals", () => {
  it.each(totalsCases)("$name", ({ items, quoteDiscountPct, expected }) => {
    const { lineTotals, subtotal, discountTotal, taxTotal, grandTotal } = expected;

    expect(items.map(calculateLineTotal)).toEqual(lineTotals);
    expect(calculateTotals(items, quoteDiscountPct)).toMatchObject({
      subtotal,
      discountTotal,
      taxTotal,
      grandTotal,
    });
  });

  it("returns one GST row per rate, in ascending order", () => {
    const items = [
      createItem({ unitPrice: 6000 }),
      createItem({ unitPrice: 2000, gstRate: 5 }),
      createItem({ unitPrice: 4000 }),
    ];

    expect(calculateTotals(items, 10).gstRows).toEqual([
      { gstRate: 5, taxAmount: 90 },
      { gstRate: 18, taxAmount: 1620 },
    ]);
  });

  it("recalculates the tax of unchanged items when the quote discount changes", () => {
    const items = [createItem()];
    calculateTotals(items, 0);

    expect(calculateTotals(items, 50).taxTotal).toBe(90);
  });

  it("is exact for the largest quotation", () => {
    const items = Array(500).fill(createItem({ qty: 9999, unitPrice: 9999999.99, gstRate: 28 }));

    expect(String(calculateTotals(items, 0).grandTotal)).toBe("63993599936005");
  });

  it("returns rows that add up to the grand total", () => {
    const item = fc.record({
      qty: fc.integer({ min: 1, max: 9999 }),
      unitPrice: createDecimal(999_999_999),
      discountPct: createDecimal(10_000),
      gstRate: fc.constantFrom(0, 5, 12, 18, 28),
    });

    fc.assert(
      fc.property(fc.array(item), createDecimal(10_000), (items, quoteDiscountPct) => {
        const totals = calculateTotals(items, quoteDiscountPct);
        const rowSum = totals.gstRows.reduce(
          (sum, row) => sum.plus(row.taxAmount),
          new Big(totals.subtotal).minus(totals.discountTotal),
        );
        expect(rowSum.toFixed(2)).toBe(new Big(totals.grandTotal).toFixed(2));
      }),
      { seed: 1 },
    );
  });
});
