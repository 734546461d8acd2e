import type { Spec } from "@/features/catalog/lib/specs";

const PRICE_LABEL =
  /\b(prices?|m\.?r\.?p|costs?|discount|margin|amount|inr|rs)\b|₹|^((net|unit|dealer|list|basic|sale|purchase) )?rate\b/i;
// "RS485" is a control protocol, and "+5/-5" is a tolerance.
const PRICE_VALUE = /₹|\b(rs|inr)\b\.?\s*\d|\d\s*\/-(?!\d)/i;

/** Drops the prices that an imported price list left among the extra specs. */
export function selectClientSpecs(specs: readonly Spec[]): Spec[] {
  return specs.filter(({ label, value }) => !PRICE_LABEL.test(label) && !PRICE_VALUE.test(value));
}
