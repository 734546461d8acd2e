import specCases from "../../../../../../test-cases/price-specs.json";
import { selectClientSpecs } from "./clientSpecs";

it.each(specCases)("gives isPrice=$isPrice for $label: $value", ({ isPrice, ...spec }) => {
  expect(selectClientSpecs([spec])).toEqual(isPrice ? [] : [spec]);
});
