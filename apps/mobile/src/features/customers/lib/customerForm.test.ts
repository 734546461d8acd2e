import { getWhatsAppUrl } from "@/lib/phone";
import { customerFormSchema, getCustomerFormInput } from "./customerForm";

function parseForm(fields) {
  return customerFormSchema.safeParse({
    ...getCustomerFormInput(undefined),
    name: "Lakeview Villa",
    ...fields,
  });
}

describe("customerFormSchema", () => {
  it("needs only a name", () => {
    expect(parseForm({ name: " Lakeview Villa " }).data).toEqual({
      name: "Lakeview Villa",
      phone: "",
      email: null,
      gstin: null,
      address: null,
      sourceContactId: null,
    });
  });

  it.each([
    ["98765 43210", "919876543210"],
    ["098765-43210", "919876543210"],
    ["+91 098765 43210", "919876543210"],
    ["+971 50 123 4567", "971501234567"],
  ])("stores %j as a number that opens WhatsApp at %s", (phone, expected) => {
    expect(getWhatsAppUrl(parseForm({ phone }).data.phone)).toBe(`https://wa.me/${expected}`);
  });

  it("normalises a GSTIN", () => {
    expect(parseForm({ gstin: "29 abcde 1234 f1zw" }).data.gstin).toBe("29ABCDE1234F1ZW");
  });

  it.each([
    ["name", "  "],
    ["name", "x".repeat(201)],
    ["phone", "98765"],
    ["email", "studio@"],
    ["gstin", "29ABCDE1234F1Z5"],
    ["address", "x".repeat(1001)],
  ])("reports an invalid %s on that field", (field, text) => {
    expect(parseForm({ [field]: text }).error.issues.map(({ path }) => path)).toEqual([[field]]);
  });
});
