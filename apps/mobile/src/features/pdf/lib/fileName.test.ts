import { createPdfFileName } from "./fileName";

it.each([
  [["Quotation Q-2027-SM0042", "Lakeview Villa"], "Quotation Q-2027-SM0042 - Lakeview Villa.pdf"],
  [["Quotation Q-2027-SM0042", undefined], "Quotation Q-2027-SM0042.pdf"],
  [["Look-book", "../M/s. A&B: #1?"], "Look-book - M s A B 1.pdf"],
  [["Look-book", "दीप ज्योति"], "Look-book - दीप ज्योति.pdf"],
])("names %j", (parts, expected) => {
  expect(createPdfFileName(parts)).toBe(expected);
});

it("stays within 255 bytes", () => {
  expect(Buffer.byteLength(createPdfFileName(["क".repeat(200)]))).toBeLessThanOrEqual(255);
});
