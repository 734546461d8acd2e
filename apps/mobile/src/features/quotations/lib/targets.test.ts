import { buildQuotation } from "@dev/fake-api/builders";
import { findRecentDraft, listTargets } from "./targets";

describe("listTargets", () => {
  it("leaves out won and lost quotations", () => {
    const states = ["draft", "sent", "viewed", "won", "lost"];

    expect(listTargets(states.map((state) => buildQuotation({ state })))).toMatchObject({
      drafts: [{ state: "draft" }],
      sentQuotations: [{ state: "sent" }, { state: "viewed" }],
    });
  });
});

describe("findRecentDraft", () => {
  const draft = buildQuotation({ updatedAt: "2027-01-11T05:00:00Z" });

  it.each([
    ["2027-01-11T06:00:00Z", draft],
    ["2027-01-11T06:00:01Z", undefined],
  ])("covers exactly one hour (at %s)", (now, expected) => {
    expect(findRecentDraft([draft], new Date(now))).toBe(expected);
  });
});
