const COUNTER_DIGIT_COUNT = 4;

/**
 * Returns the number after the highest of `knownNumbers` for `quotePrefix` and `year`.
 * The server's collision suffix, as in "Q-2027-SM0042-2", does not count.
 */
export function createQuotationNumber(
  knownNumbers: Iterable<string>,
  quotePrefix: string,
  year: number,
): string {
  const numberPrefix = `Q-${year}-${quotePrefix}`;
  let highestCounter = 0;
  for (const number of knownNumbers) {
    if (!number.startsWith(numberPrefix)) continue;
    // NaN for a longer prefix that starts with `quotePrefix`, which fails the comparison.
    const counter = Number.parseInt(number.slice(numberPrefix.length), 10);
    if (counter > highestCounter) highestCounter = counter;
  }
  return numberPrefix + String(highestCounter + 1).padStart(COUNTER_DIGIT_COUNT, "0");
}
