import type { Product } from "@/api/types";

export interface Spec {
  label: string;
  value: string;
}

/** Returns every spec that has a value, in display order. */
export function getProductSpecs(product: Product): Spec[] {
  const specs: [string, string][] = [
    ["Wattage", product.wattage ? `${product.wattage} W` : ""],
    ["CCT", product.cct],
    ["Dimensions", product.dimensions],
    ["Cut-out", product.cutOut],
    ["Beam angle", product.beamAngle],
    ["IP rating", product.ipRating],
    ...Object.entries(product.extraSpecs),
  ];
  return specs
    .filter(([, value]) => value.trim() !== "")
    .map(([label, value]) => ({ label, value }));
}

/** Returns the client renders, or the catalog photos if the product has no render. */
export function getClientImageUrls(product: Product): string[] {
  return product.renderImageUrls.length > 0 ? product.renderImageUrls : product.catalogImageUrls;
}
