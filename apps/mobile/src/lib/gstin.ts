const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[\dA-Z]$/;
const RADIX = 36;

/** Checks the format and the Luhn mod 36 check character of an upper-case `gstin`. */
export function isValidGstin(gstin: string): boolean {
  if (!GSTIN_PATTERN.test(gstin)) return false;
  const checksum = [...gstin].reduce((sum, character, index) => {
    const product = Number.parseInt(character, RADIX) * (1 + (index % 2));
    return sum + Math.floor(product / RADIX) + (product % RADIX);
  }, 0);
  return checksum % RADIX === 0;
}
