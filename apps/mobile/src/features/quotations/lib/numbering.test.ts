import { createQuotationNumber } from "./numbering";

describe("createQuotationNumber", () => {
  it.each([
    ["starts at 1", [], "Q-2027-SM0001"],
    ["continues after the highest number", ["Q-2027-SM0041", "Q-2027-SM0007"], "Q-2027-SM0042"],
    ["restarts in a new year", ["Q-2026-SM0300"], "Q-2027-SM0001"],
    ["ignores another member's prefix", ["Q-2027-PM0090", "Q-2027-SMA0090"], "Q-2027-SM0001"],
    ["ignores a collision suffix", ["Q-2027-SM0007-2"], "Q-2027-SM0008"],
    ["grows past four digits", ["Q-2027-SM9999"], "Q-2027-SM10000"],
  ])("%s", (_name, knownNumbers, expected) => {
    expect(createQuotationNumber(knownNumbers, "SM", 2027)).toBe(expected);
  });
});
