import { buildCustomer } from "@dev/fake-api/builders";
import {
  createCustomerMatcher,
  findSameCustomer,
  listDistinctPhones,
  suggestCustomers,
} from "./customerSearch";

const cafe = buildCustomer({ name: "Fern Court Café", phone: "+91 98765 43210" });
const villa = buildCustomer({ name: "Palm Grove, 12B", phone: "" });

describe("createCustomerMatcher", () => {
  it.each(["fern", "CAFE court", "98765", "765 432", "098765-43210", "+91 098765 43210"])(
    "matches %j",
    (query) => {
      expect([cafe, villa].filter(createCustomerMatcher(query))).toEqual([cafe]);
    },
  );

  it("matches digits in a name", () => {
    expect([cafe, villa].filter(createCustomerMatcher("12"))).toEqual([villa]);
  });

  it("matches a Hindi name", () => {
    expect(createCustomerMatcher("निवास")(buildCustomer({ name: "शर्मा निवास" }))).toBe(true);
  });
});

describe("suggestCustomers", () => {
  it("suggests every customer while both fields are blank", () => {
    expect(suggestCustomers([cafe, villa], "", " ")).toEqual([cafe, villa]);
  });

  it("suggests the owner of the typed phone number under any name", () => {
    expect(suggestCustomers([cafe, villa], "Corner Bakery", "9876543210")).toEqual([cafe]);
  });
});

describe("findSameCustomer", () => {
  it("ignores the case of the name and the format of the phone number", () => {
    expect(findSameCustomer([cafe], { name: "fern court cafe", phone: "09876543210" })).toBe(cafe);
  });

  it("does not identify a customer by name alone", () => {
    expect(findSameCustomer([villa], { name: villa.name, phone: "" })).toBeUndefined();
  });
});

describe("listDistinctPhones", () => {
  it("lists a repeated number once", () => {
    const phones = ["98765 43210", "+919876543210", "+971 50 123 4567"].map((number) => ({
      label: null,
      number,
    }));

    expect(listDistinctPhones({ phones }).map(({ number }) => number)).toEqual([
      "+91 98765 43210",
      "+971 50 123 4567",
    ]);
  });
});
