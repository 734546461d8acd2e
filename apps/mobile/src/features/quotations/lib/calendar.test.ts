import { addCalendarMonths, listCalendarCells } from "./calendar";

describe("listCalendarCells", () => {
  it("starts January 2027 on a Friday", () => {
    expect(listCalendarCells("2027-01").findIndex(({ date }) => date === "2027-01-01")).toBe(5);
  });

  it.each([
    ["2027-01", "2027-01-31"],
    ["2027-02", "2027-02-28"],
    ["2028-02", "2028-02-29"],
  ])("ends %s on %s", (month, expected) => {
    expect(listCalendarCells(month).findLast(({ date }) => date).date).toBe(expected);
  });
});

describe("addCalendarMonths", () => {
  it("crosses a year", () => {
    expect(addCalendarMonths("2027-12", 1)).toBe("2028-01");
  });
});
