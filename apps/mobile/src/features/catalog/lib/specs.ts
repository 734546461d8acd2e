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

const CCT_COLORS = [
  { maxKelvin: 2400, color: "#FF9F43" },
  { maxKelvin: 2800, color: "#FFB85C" },
  { maxKelvin: 3500, color: "#FFD08A" },
  { maxKelvin: 4700, color: "#F3E2BD" },
  { maxKelvin: 9999, color: "#BFD9FF" },
];

/** Returns a swatch colour for a single colour temperature such as "3000K", or else null. */
export function getCctColor(cct: string): string | null {
  const kelvin = Number(/^(\d{4}) ?K$/i.exec(cct.trim())?.[1]);
  return CCT_COLORS.find(({ maxKelvin }) => kelvin <= maxKelvin)?.color ?? null;
}
