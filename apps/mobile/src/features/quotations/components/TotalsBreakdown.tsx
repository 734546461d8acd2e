import { memo } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { formatRupees } from "@/lib/money";
import type { QuotationContent } from "../lib/content";
import { calculateTotals } from "../lib/totals";

interface AmountRowProps {
  label: string;
  amount: number;
  isTotal?: boolean;
}

const AmountRow = memo(function AmountRow({ label, amount, isTotal }: AmountRowProps) {
  const text = formatRupees(amount);
  const variant = isTotal ? "subheading" : "body";
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${text}`}
      className={`flex-row flex-wrap justify-between gap-x-3 ${isTotal ? "mt-1 border-gray-5 border-t pt-3" : ""}`}
    >
      <Text variant={variant} tone={isTotal ? "primary" : "secondary"}>
        {label}
      </Text>
      <Text variant={variant} tabular className="grow text-right">
        {text}
      </Text>
    </View>
  );
});

export function TotalsBreakdown({
  items,
  quoteDiscountPct,
}: Pick<QuotationContent, "items" | "quoteDiscountPct">) {
  const totals = calculateTotals(items, quoteDiscountPct);
  return (
    <Card className="gap-2 p-4">
      <AmountRow label="Subtotal" amount={totals.subtotal} />
      {quoteDiscountPct > 0 && (
        <AmountRow label={`Discount ${quoteDiscountPct}%`} amount={-totals.discountTotal} />
      )}
      {totals.gstRows.map(({ gstRate, taxAmount }) => (
        <AmountRow key={gstRate} label={`GST ${gstRate}%`} amount={taxAmount} />
      ))}
      <AmountRow label="Total" amount={totals.grandTotal} isTotal />
    </Card>
  );
}
