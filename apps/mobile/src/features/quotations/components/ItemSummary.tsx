import type { ReactNode } from "react";
import { View } from "react-native";
import type { QuoteItem } from "@/api/types";
import { Text } from "@/components/Text";
import { formatRupees, formatRupeesShort } from "@/lib/money";
import { joinDetails } from "@/lib/text";
import { calculateLineTotal } from "../lib/totals";

// Touches on the text reach the row's button, which lies beneath it.
const IGNORE_TOUCHES = { pointerEvents: "none" } as const;
const PASS_TOUCHES = { pointerEvents: "box-none" } as const;

interface ItemSummaryProps {
  item: QuoteItem;
  thumbnail: ReactNode;
  /** The quantity, or the controls that replace it. */
  trailing: ReactNode;
}

/** The content of an item's row, in the editor and in a read-only quotation. */
export function ItemSummary({ item, thumbnail, trailing }: ItemSummaryProps) {
  const isUnpriced = item.unitPrice === 0;
  return (
    <View className="flex-row gap-3 p-3" style={PASS_TOUCHES}>
      {thumbnail}
      <View className="flex-1 gap-0.5" style={PASS_TOUCHES}>
        <View className="flex-row gap-2" style={IGNORE_TOUCHES}>
          <Text weight="medium" numberOfLines={2} className="flex-1">
            {item.nameSnapshot}
          </Text>
          <Text weight="semibold" tabular>
            {formatRupees(calculateLineTotal(item))}
          </Text>
        </View>
        <View className="flex-row items-center gap-2" style={PASS_TOUCHES}>
          <View className="flex-1" style={IGNORE_TOUCHES}>
            <Text variant="footnote" tone="secondary" numberOfLines={2}>
              {joinDetails([item.modelNoSnapshot, `GST\u00a0${item.gstRate}%`])}
            </Text>
            <Text variant="footnote" tone={isUnpriced ? "error" : "secondary"} numberOfLines={2}>
              {joinDetails([
                isUnpriced ? "No price" : formatRupeesShort(item.unitPrice),
                item.discountPct > 0 && `${item.discountPct}%\u00a0off`,
              ])}
            </Text>
          </View>
          {trailing}
        </View>
        {item.note ? (
          <Text variant="footnote" tone="accent" numberOfLines={2} style={IGNORE_TOUCHES}>
            {item.note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
