import { Chip, ChipRow } from "@/components/Chip";
import { formatPercentageInput } from "../../lib/forms";

const DISCOUNT_PRESETS = [0, 5, 10, 15, 20, 25];

interface DiscountChipsProps {
  /** The text of the discount field. */
  value: string;
  onChange: (value: string) => void;
}

export function DiscountChips({ value, onChange }: DiscountChipsProps) {
  return (
    <ChipRow>
      {DISCOUNT_PRESETS.map((percentage) => (
        <Chip
          key={percentage}
          label={percentage === 0 ? "No discount" : `${percentage}% off`}
          isSelected={Number(value) === percentage}
          onPress={() => onChange(formatPercentageInput(percentage))}
        />
      ))}
    </ChipRow>
  );
}
