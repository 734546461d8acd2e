import { buildProduct } from "@dev/fake-api/builders";
import { getEditedFields, getProductFormInput, productFormSchema } from "./productForm";

const PRODUCT = buildProduct({ price: 1250.5, extraSpecs: { Finish: "White", CRI: "90" } });
const INPUT = getProductFormInput(PRODUCT);

it("finds no edit in an untouched form", () => {
  expect(getEditedFields(PRODUCT, productFormSchema.parse(INPUT))).toEqual({});
});

it.each([
  ["9W", 9],
  [" 7.5 ", 7.5],
  ["", null],
])("reads the wattage “%s”", (wattage, expected) => {
  expect(productFormSchema.parse({ ...INPUT, wattage }).wattage).toBe(expected);
});

it("drops a blank extra spec", () => {
  const extraSpecs = [{ label: " ", value: "" }];
  expect(productFormSchema.parse({ ...INPUT, extraSpecs }).extraSpecs).toEqual({});
});

it.each([
  [{ modelNo: " " }, "modelNo"],
  [{ price: "12,50" }, "price"],
  [{ wattage: "7/12" }, "wattage"],
  [{ extraSpecs: [{ label: "", value: "Brass" }] }, "extraSpecs.0.label"],
  [{ extraSpecs: [...INPUT.extraSpecs, { label: "cri", value: "80" }] }, "extraSpecs.2.label"],
])("rejects %j", (changes, expectedPath) => {
  const { error } = productFormSchema.safeParse({ ...INPUT, ...changes });
  expect(error?.issues.map((issue) => issue.path.join("."))).toEqual([expectedPath]);
});
