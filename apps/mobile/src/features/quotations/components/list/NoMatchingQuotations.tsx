import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { StateFilter } from "../../lib/listing";

const FILTER_MESSAGES: Record<StateFilter, string> = {
  all: "Nothing has been quoted yet.",
  draft: "A quotation is a draft until it is shared.",
  sent: "Quotations wait here until the client opens the link.",
  viewed: "A quotation moves here when the client opens its link.",
  won: "Quotations that are marked as won appear here.",
  lost: "Quotations that are marked as lost appear here.",
};

interface NoMatchingQuotationsProps {
  filter: StateFilter;
  isSearching?: boolean;
  onShowAll: () => void;
}

export function NoMatchingQuotations({
  filter,
  isSearching,
  onShowAll,
}: NoMatchingQuotationsProps) {
  const title = filter === "all" ? "No quotations yet" : `No ${filter} quotations`;
  return (
    <EmptyState
      icon={isSearching ? MagnifyingGlassIcon : undefined}
      title={isSearching ? "No matching quotations" : title}
      message={
        isSearching
          ? "Try a customer's name, a phone number or a quotation number."
          : FILTER_MESSAGES[filter]
      }
    >
      {(isSearching || filter !== "all") && (
        <Button label="Show all" variant="secondary" onPress={onShowAll} />
      )}
    </EmptyState>
  );
}
