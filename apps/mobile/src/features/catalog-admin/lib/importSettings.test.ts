import type { ImportSettings } from "@/api/catalogAdmin";
import { assignField } from "./importSettings";

const SETTINGS: ImportSettings = {
  sheetIndex: 0,
  fields: ["extraSpec", "price", null],
  pricesIncludeGst: true,
  defaultBrand: "",
  defaultType: "",
  defaultGstRate: 18,
};
const RATE_COLUMN = {
  letter: "C",
  heading: "Rate",
  samples: [],
  suggestedField: null,
  suggestsIncludedGst: false,
};

it("takes a field from the column that had it", () => {
  expect(assignField(SETTINGS, RATE_COLUMN, 2, "price").fields).toEqual([
    "extraSpec",
    null,
    "price",
  ]);
});

it("stops removing GST when the price moves off the MRP column", () => {
  expect(assignField(SETTINGS, RATE_COLUMN, 2, "price").pricesIncludeGst).toBe(false);
});

it("allows several extra specs", () => {
  expect(assignField(SETTINGS, RATE_COLUMN, 2, "extraSpec").fields).toEqual([
    "extraSpec",
    "price",
    "extraSpec",
  ]);
});
