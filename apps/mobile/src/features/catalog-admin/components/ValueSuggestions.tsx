import { useMemo } from "react";
import { Chip, ChipRow } from "@/components/Chip";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { suggestValues } from "../lib/productFilters";

interface ValueSuggestionsProps {
  field: "brand" | "type";
  text: string;
  onSelect: (value: string) => void;
}

/** Offers the catalog's own spellings, so that one brand does not become two filter chips. */
export function ValueSuggestions({ field, text, onSelect }: ValueSuggestionsProps) {
  const products = useDocuments("products");
  const values = useMemo(() => suggestValues(products, field, text), [products, field, text]);
  if (values.length === 0) return null;
  return (
    <ChipRow>
      {values.map((value) => (
        <Chip key={value} label={value} onPress={() => onSelect(value)} />
      ))}
    </ChipRow>
  );
}
