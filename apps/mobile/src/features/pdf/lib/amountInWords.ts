// biome-ignore format: a lookup table
const ONES = [
  "", "One", "Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine", "Ten", "Eleven",
  "Twelve", "Thirteen", "Fourteen", "Fifteen", "Sixteen", "Seventeen", "Eighteen", "Nineteen",
];
const TENS = ["", "", "Twenty", "Thirty", "Forty", "Fifty", "Sixty", "Seventy", "Eighty", "Ninety"];
const SCALES = [
  { value: 10_000_000, name: "Crore" },
  { value: 100_000, name: "Lakh" },
  { value: 1000, name: "Thousand" },
  { value: 100, name: "Hundred" },
];

/** Returns an empty string for 0. */
function spellInteger(integer: number): string {
  const scale = SCALES.find(({ value }) => integer >= value);
  if (scale) {
    const count = spellInteger(Math.floor(integer / scale.value));
    return `${count} ${scale.name} ${spellInteger(integer % scale.value)}`.trim();
  }
  return (
    ONES[integer] ?? [TENS[Math.floor(integer / 10)], ONES[integer % 10]].filter(Boolean).join("-")
  );
}

/** Spells an amount as an Indian invoice does: "Rupees One Lakh and Fifty Paise Only". */
export function formatAmountInWords(amount: number): string {
  const totalPaise = Math.round(amount * 100);
  const rupees = spellInteger(Math.floor(totalPaise / 100)) || "Zero";
  const paise = spellInteger(totalPaise % 100);
  return paise ? `Rupees ${rupees} and ${paise} Paise Only` : `Rupees ${rupees} Only`;
}
