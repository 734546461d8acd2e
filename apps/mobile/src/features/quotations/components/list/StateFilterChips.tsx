import { Chip, ChipRow } from "@/components/Chip";
import { formatCount } from "@/lib/money";
import type { StateFilter } from "../../lib/listing";
import { QUOTATION_STATES, STATE_LABELS } from "../../lib/states";

const FILTERS: readonly StateFilter[] = ["all", ...QUOTATION_STATES];

interface StateFilterChipsProps {
  value: StateFilter;
  /** Undefined while they are not known. */
  counts: Record<StateFilter, number> | undefined;
  onChange: (filter: StateFilter) => void;
}

export function StateFilterChips({ value, counts, onChange }: StateFilterChipsProps) {
  return (
    <ChipRow>
      {FILTERS.map((filter) => {
        const label = filter === "all" ? "All" : STATE_LABELS[filter];
        return (
          <Chip
            key={filter}
            label={counts ? `${label} ${formatCount(counts[filter])}` : label}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipRow>
  );
}
