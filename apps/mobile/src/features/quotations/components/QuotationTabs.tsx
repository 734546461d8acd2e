import { SegmentedControl } from "@/components/SegmentedControl";

export type QuotationTab = "details" | "engagement";

const TAB_OPTIONS = [
  { value: "details", label: "Details" },
  { value: "engagement", label: "Engagement" },
] as const;

interface QuotationTabsProps {
  tab: QuotationTab;
  onChange: (tab: QuotationTab) => void;
}

export function QuotationTabs({ tab, onChange }: QuotationTabsProps) {
  return (
    <SegmentedControl label="Quotation" options={TAB_OPTIONS} value={tab} onChange={onChange} />
  );
}
