import { buildQuoteItem } from "@dev/fake-api/builders";
import { getItemFormInput, itemFormSchema } from "./forms";

function parseField(field, text) {
  return itemFormSchema.shape[field].safeParse(text);
}

describe("itemFormSchema", () => {
  it.each([
    ["unitPrice", "1,25,000", 125000],
    ["unitPrice", "₹ 1250", 1250],
    ["unitPrice", "1250.5", 1250.5],
    ["unitPrice", "0", 0],
    ["unitPrice", "99,99,999.99", 9999999.99],
    ["qty", " 12 ", 12],
    ["qty", "9,999", 9999],
    ["discountPct", "", 0],
    ["discountPct", "12.5 %", 12.5],
    ["discountPct", "100", 100],
    ["note", "  ", null],
  ])("reads %s %j as %j", (field, text, expected) => {
    expect(parseField(field, text).data).toBe(expected);
  });

  it.each([
    ["unitPrice", ""],
    ["unitPrice", "12,5"],
    ["unitPrice", "1250."],
    ["unitPrice", "1.250"],
    ["unitPrice", "-5"],
    ["unitPrice", "1e3"],
    ["unitPrice", "1,00,00,000"],
    ["qty", ""],
    ["qty", "0"],
    ["qty", "2.5"],
    ["qty", "10000"],
    ["discountPct", "100.01"],
    ["discountPct", "12."],
    ["discountPct", "12,5"],
    ["discountPct", "-1"],
    ["nameSnapshot", " "],
  ])("rejects %s %j", (field, text) => {
    expect(parseField(field, text).success).toBe(false);
  });

  it("reads back the values of a stored item", () => {
    const fields = { qty: 3, unitPrice: 1024.8, discountPct: 0.5, room: "Foyer", note: null };

    expect(itemFormSchema.parse(getItemFormInput(buildQuoteItem(fields)))).toMatchObject(fields);
  });
});
