import { buildProduct } from "@dev/fake-api/builders";
import fc from "fast-check";
import { getModelIndex, MAX_MATCH_COUNT, searchModels, searchSimilarModels } from "./modelSearch";

function buildIndex(modelNos: string[]) {
  return getModelIndex(modelNos.map((modelNo) => buildProduct({ modelNo, name: "", brand: "" })));
}

function findModelNos(index: ReturnType<typeof buildIndex>, query: string) {
  return searchModels(index, query).map(({ product }) => product.modelNo);
}

describe("searchModels", () => {
  const index = buildIndex(["OV-CH08", "LS-DL12", "LS-TR20-BK", "LS-DG10", "DL/100"]);

  it.each(["LS-D", "ls-d", "lsd", "LS D", " ls – d "])("matches the prefix %j", (query) => {
    expect(findModelNos(index, query)).toEqual(["LS-DG10", "LS-DL12"]);
  });

  it("lists prefix matches before matches inside a model number", () => {
    expect(findModelNos(index, "dl1")).toEqual(["DL/100", "LS-DL12"]);
  });

  it.each(["", "  ", "-", "zz", ".*"])("matches nothing for %j", (query) => {
    expect(findModelNos(index, query)).toEqual([]);
  });

  it.each([
    ["lstr", "LS-TR"],
    ["20b", "20-B"],
    ["LS-TR20-", "LS-TR20"],
  ])("highlights %j as %j", (query, expected) => {
    const range = searchModels(index, query)[0]?.modelRange;
    expect("LS-TR20-BK".slice(range?.start, range?.end)).toBe(expected);
  });

  it("matches the starts of words in the name and brand, in any order", () => {
    const namedIndex = getModelIndex([
      buildProduct({ modelNo: "A1", name: "Kupol Dome Pendant, Sage", brand: "Halvik" }),
      buildProduct({ modelNo: "A2", name: "Kupol Dome Pendant, Black", brand: "Halvik" }),
    ]);
    expect(findModelNos(namedIndex, "sag halv dome")).toEqual(["A1"]);
  });

  it("returns the exact model number first when more than the limit share its prefix", () => {
    const variants = Array.from({ length: 80 }, (_, variant) => `AB-1${variant}`);
    const modelNos = findModelNos(buildIndex([...variants, "AB-1"]), "ab1");
    expect(modelNos).toHaveLength(MAX_MATCH_COUNT);
    expect(modelNos[0]).toBe("AB-1");
  });

  it("finds the same products as a linear filter", () => {
    const modelNo = fc.stringMatching(/^[abAB12-]{1,5}$/);
    const normalize = (text: string) => text.toLowerCase().replaceAll("-", "");
    fc.assert(
      fc.property(fc.array(modelNo, { maxLength: 30 }), modelNo, (modelNos, query) => {
        fc.pre(normalize(query) !== "");
        const expected = modelNos.filter((text) => normalize(text).includes(normalize(query)));
        expect(findModelNos(buildIndex(modelNos), query).sort()).toEqual(expected.sort());
      }),
      { seed: 7 },
    );
  });
});

describe("searchSimilarModels", () => {
  const index = buildIndex(["OV-CH08", "LS-DL12", "HS-PD40-TC"]);

  it.each([
    ["LS-DK12", "LS-DL12"],
    ["OV-CHO8", "OV-CH08"],
    ["HS-DP40-TC", "HS-PD40-TC"],
  ])("corrects %j to %j", (query, expected) => {
    expect(searchSimilarModels(index, query)[0]?.product.modelNo).toBe(expected);
  });

  it("returns nothing for an unrelated query", () => {
    expect(searchSimilarModels(index, "ZZ-999")).toEqual([]);
  });
});
