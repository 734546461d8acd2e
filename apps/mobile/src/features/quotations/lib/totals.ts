import Big from "big.js";

export interface PricedItem {
  readonly qty: number;
  readonly unitPrice: number;
  readonly discountPct: number;
  readonly gstRate: number;
}

export interface GstRow {
  gstRate: number;
  taxAmount: number;
}

export interface Totals {
  subtotal: number;
  discountTotal: number;
  taxTotal: number;
  grandTotal: number;
  /** One row per rate in use, in ascending order. The rows add up to `taxTotal`. */
  gstRows: GstRow[];
}

// Products use big.js. Sums use integer paise: the largest quotation is below 2^53 paise.
const PAISE_PER_RUPEE = 100;
const ONE_PERCENT = new Big("0.01");

// Items are immutable, so an edit recalculates only the item that it replaced.
const lineTotalCache = new WeakMap<PricedItem, number>();
const lineTaxCache = new WeakMap<PricedItem, { quoteDiscountPct: number; paise: number }>();
const totalsCache = new WeakMap<
  readonly PricedItem[],
  { quoteDiscountPct: number; totals: Totals }
>();

function applyPercentage(amount: Big, percentage: Big.BigSource): Big {
  return amount.times(percentage).times(ONE_PERCENT);
}

function applyDiscount(amount: Big, discountPct: number): Big {
  return applyPercentage(amount, new Big(100).minus(discountPct));
}

function roundPaise(paise: Big): number {
  return paise.round(0, Big.roundHalfUp).toNumber();
}

function getLineTotalPaise(item: PricedItem): number {
  let paise = lineTotalCache.get(item);
  if (paise === undefined) {
    const grossPaise = new Big(item.unitPrice).times(item.qty * PAISE_PER_RUPEE);
    paise = roundPaise(applyDiscount(grossPaise, item.discountPct));
    lineTotalCache.set(item, paise);
  }
  return paise;
}

function getLineTaxPaise(item: PricedItem, quoteDiscountPct: number): number {
  const cached = lineTaxCache.get(item);
  if (cached?.quoteDiscountPct === quoteDiscountPct) return cached.paise;
  const taxablePaise = applyDiscount(new Big(getLineTotalPaise(item)), quoteDiscountPct);
  const paise = roundPaise(applyPercentage(taxablePaise, item.gstRate));
  lineTaxCache.set(item, { quoteDiscountPct, paise });
  return paise;
}

function getSubtotalPaise(items: readonly PricedItem[]): number {
  return items.reduce((paise, item) => paise + getLineTotalPaise(item), 0);
}

/** Returns the amount of `item` after its own discount, before the quote discount and GST. */
export function calculateLineTotal(item: PricedItem): number {
  return getLineTotalPaise(item) / PAISE_PER_RUPEE;
}

export function calculateSubtotal(items: readonly PricedItem[]): number {
  return getSubtotalPaise(items) / PAISE_PER_RUPEE;
}

function sumItems(items: readonly PricedItem[], quoteDiscountPct: number): Totals {
  const subtotalPaise = getSubtotalPaise(items);
  const discountPaise = roundPaise(applyPercentage(new Big(subtotalPaise), quoteDiscountPct));

  const taxPaiseByRate = new Map<number, number>();
  let taxPaise = 0;
  for (const item of items) {
    const lineTaxPaise = getLineTaxPaise(item, quoteDiscountPct);
    taxPaiseByRate.set(item.gstRate, (taxPaiseByRate.get(item.gstRate) ?? 0) + lineTaxPaise);
    taxPaise += lineTaxPaise;
  }

  return {
    subtotal: subtotalPaise / PAISE_PER_RUPEE,
    discountTotal: discountPaise / PAISE_PER_RUPEE,
    taxTotal: taxPaise / PAISE_PER_RUPEE,
    grandTotal: (subtotalPaise - discountPaise + taxPaise) / PAISE_PER_RUPEE,
    gstRows: [...taxPaiseByRate]
      .map(([gstRate, paise]) => ({ gstRate, taxAmount: paise / PAISE_PER_RUPEE }))
      .sort((left, right) => left.gstRate - right.gstRate),
  };
}

/** Caches the result by the identity of `items`, which must not be mutated afterwards. */
export function calculateTotals(items: readonly PricedItem[], quoteDiscountPct: number): Totals {
  const cached = totalsCache.get(items);
  if (cached?.quoteDiscountPct === quoteDiscountPct) return cached.totals;
  const totals = sumItems(items, quoteDiscountPct);
  totalsCache.set(items, { quoteDiscountPct, totals });
  return totals;
}
