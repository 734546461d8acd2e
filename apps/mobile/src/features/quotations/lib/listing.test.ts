import { buildCustomer, buildQuotation } from "@dev/fake-api/builders";
import { describeActivity, searchQuotations, sortByActivity } from "./listing";

const NOW = new Date("2027-01-11T06:30:00Z");
const FIVE_MINUTES_AGO = "2027-01-11T06:25:00Z";

describe("sortByActivity", () => {
  it("ranks an open above an older edit", () => {
    const edited = buildQuotation({ updatedAt: "2027-01-10T00:00:00Z" });
    const opened = buildQuotation({ lastOpenedAt: FIVE_MINUTES_AGO });

    expect(sortByActivity([edited, opened])).toEqual([opened, edited]);
  });
});

describe("searchQuotations", () => {
  const customer = buildCustomer({ name: "Studio Ochre", phone: "+91 98765 43210" });
  const expected = buildQuotation({ number: "Q-2027-SM0042", customerId: customer.id });
  const quotations = [buildQuotation({ number: "Q-2027-SM0007" }), expected];

  it.each(["ochre", "9876543210", "sm0042", "42"])("finds a quotation by %j", (query) => {
    expect(searchQuotations(quotations, [customer], query)).toEqual([expected]);
  });
});

describe("describeActivity", () => {
  const opened = { state: "viewed", shareToken: "token", lastOpenedAt: FIVE_MINUTES_AGO };
  const response = { kind: "accepted", version: 1, at: FIVE_MINUTES_AGO };

  it.each([
    ["Edited 5 min ago", { updatedAt: FIVE_MINUTES_AGO }],
    ["Not opened yet", { state: "sent", shareToken: "token" }],
    ["Marked sent 5 min ago", { state: "sent", stateChangedAt: FIVE_MINUTES_AGO }],
    ["Opened 5 min ago", opened],
    ["Accepted 5 min ago", { ...opened, response }],
  ])("returns %j", (expected, fields) => {
    expect(describeActivity(buildQuotation(fields), NOW)).toBe(expected);
  });

  it("ignores a response to an earlier version", () => {
    const quotation = buildQuotation({ ...opened, response, version: 2 });

    expect(describeActivity(quotation, NOW)).toBe("Opened 5 min ago");
  });
});
