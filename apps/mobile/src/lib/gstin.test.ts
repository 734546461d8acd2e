import { isValidGstin } from "./gstin";

describe("isValidGstin", () => {
  it("accepts a GSTIN with the right check character", () => {
    expect(isValidGstin("29ABCDE1234F1ZW")).toBe(true);
  });

  it.each([
    ["a wrong check character", "29ABCDE1234F1Z5"],
    ["two swapped digits", "29ABCDE2134F1ZW"],
    ["14 characters", "29ABCDE1234F1Z"],
  ])("rejects %s", (_name, gstin) => {
    expect(isValidGstin(gstin)).toBe(false);
  });
});
