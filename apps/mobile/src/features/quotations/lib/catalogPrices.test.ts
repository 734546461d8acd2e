import { buildQuoteItem } from "@dev/fake-api/builders";
import { findPriceChanges, resolvePriceChanges } from "./catalogPrices";

const buildItem = (fields) => buildQuoteItem({ productId: "halo", catalogPrice: 1000, ...fields });
const RAISED_PRICES = new Map([["halo", 1100]]);

describe("findPriceChanges", () => {
  it("does not report a price that only the member changed", () => {
    expect(findPriceChanges([buildItem({ unitPrice: 900 })], new Map([["halo", 1000]]))).toEqual(
      [],
    );
  });

  it("does not report a deleted product", () => {
    expect(findPriceChanges([buildItem()], new Map())).toEqual([]);
  });

  it("tells the member's own prices from the catalog's", () => {
    const items = [buildItem(), buildItem({ unitPrice: 900 })];

    expect(findPriceChanges(items, RAISED_PRICES)).toMatchObject([
      { catalogPrice: 1100, isOverridden: false },
      { catalogPrice: 1100, isOverridden: true },
    ]);
  });
});

describe("resolvePriceChanges", () => {
  const items = [buildItem({ id: "accepted" }), buildItem({ id: "declined" })];
  const changes = findPriceChanges(items, RAISED_PRICES);
  const resolved = resolvePriceChanges(items, changes, new Set(["accepted"]));

  it("updates only the accepted items", () => {
    expect(resolved.map(({ unitPrice }) => unitPrice)).toEqual([1100, 1000]);
  });

  it("does not offer a declined change again", () => {
    expect(findPriceChanges(resolved, RAISED_PRICES)).toEqual([]);
  });
});
