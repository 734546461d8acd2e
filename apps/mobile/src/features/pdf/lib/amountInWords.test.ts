import { formatAmountInWords } from "./amountInWords";

it.each([
  [1178.82, "Rupees One Thousand One Hundred Seventy-Eight and Eighty-Two Paise Only"],
  [0, "Rupees Zero Only"],
  [0.05, "Rupees Zero and Five Paise Only"],
  [20, "Rupees Twenty Only"],
  [100_000, "Rupees One Lakh Only"],
  [1_00_00_019, "Rupees One Crore Nineteen Only"],
  [1234_00_00_000.1, "Rupees One Thousand Two Hundred Thirty-Four Crore and Ten Paise Only"],
])("spells %d", (amount, expected) => {
  expect(formatAmountInWords(amount)).toBe(expected);
});
