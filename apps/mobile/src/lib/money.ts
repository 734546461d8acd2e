const LAKH = 100_000;
const CRORE = 10_000_000;

// Intl is not used: Hermes delegates it to the operating system, whose output varies by version.
function groupDigits(digits: string): string {
  if (digits.length <= 3) {
    return digits;
  }
  const leadingDigits = digits.slice(0, -3).replace(/\B(?=(\d{2})+$)/g, ",");
  return `${leadingDigits},${digits.slice(-3)}`;
}

/** Formats an amount that is already rounded to the paisa: ₹12,34,567.50. */
export function formatRupees(amount: number): string {
  const [rupees = "0", paise = "00"] = Math.abs(amount).toFixed(2).split(".");
  return `${amount < 0 ? "−" : ""}₹${groupDigits(rupees)}.${paise}`;
}

/** Like `formatRupees`, without zero paise: ₹12,500. */
export function formatRupeesShort(amount: number): string {
  return formatRupees(amount).replace(/\.00$/, "");
}

/** For charts and tiles: ₹48.6 L, ₹1.25 Cr. */
export function formatRupeesCompact(amount: number): string {
  if (Math.round(amount) < LAKH) {
    return formatRupeesShort(Math.round(amount));
  }
  const lakhs = (amount / LAKH).toFixed(1);
  return Number(lakhs) < 100 ? `₹${lakhs} L` : `₹${(amount / CRORE).toFixed(2)} Cr`;
}

export function formatCount(count: number): string {
  return groupDigits(String(count));
}

// Plain digits, Indian grouping or international grouping, with up to two decimals.
const AMOUNT_PATTERN = /^(\d+|\d{1,2}(,\d{2})*,\d{3}|\d{1,3}(,\d{3})+)(\.\d{1,2})?$|^\.\d{1,2}$/;

/** Parses a typed amount such as `1,25,000`, `₹ 1250` or `1250.5`. Returns null if ambiguous. */
export function parseAmount(text: string): number | null {
  const digits = text
    .trim()
    .replace(/^(₹|rs\.?|inr)\s*/i, "")
    .replace(/\s*\/-$/, "");
  return AMOUNT_PATTERN.test(digits) ? Number(digits.replaceAll(",", "")) : null;
}
