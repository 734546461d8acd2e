import { buildProduct } from "@dev/fake-api/builders";
import { countFacets, sortForBrowsing } from "./filters";

function sortNames(products) {
  return sortForBrowsing(products.map(buildProduct)).map(({ name }) => name);
}

it("sorts numbers inside names by value", () => {
  expect(sortNames([{ name: "Halo 12W" }, { name: "halo 7W" }])).toEqual(["halo 7W", "Halo 12W"]);
});

it("sorts products without a picture last", () => {
  const products = [{ name: "Arc" }, { name: "Zen", catalogImageUrls: ["/media/a/large.jpg"] }];
  expect(sortNames(products)).toEqual(["Zen", "Arc"]);
});

it("counts non-empty facets, the most common first", () => {
  const products = ["Alto", "", "Brio", "Brio"].map((brand) => buildProduct({ brand }));
  expect(countFacets(products, "brand")).toEqual([
    { value: "Brio", productCount: 2 },
    { value: "Alto", productCount: 1 },
  ]);
});
