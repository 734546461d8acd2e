import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { QuoteItem } from "@/api/types";
import { Text } from "@/components/Text";
import { formatRupees, formatRupeesShort } from "@/lib/money";
import { joinDetails } from "@/lib/text";
import { useIsNarrow } from "../hooks/useIsNarrow";
import { calculateLineTotal } from "../lib/totals";

// Touches on the text reach the row's button, which lies beneath it. Android's Text ignores
// pointerEvents, so only a View takes these styles.
const styles = StyleSheet.create({
  text: { pointerEvents: "none" },
  container: { pointerEvents: "box-none" },
});

function ItemDetails({ item }: { item: QuoteItem }) {
  const isUnpriced = item.unitPrice === 0;
  return (
    <>
      <Text variant="footnote" tone="secondary" numberOfLines={2}>
        {joinDetails([item.modelNoSnapshot, `GST\u00a0${item.gstRate}%`])}
      </Text>
      <Text variant="footnote" tone={isUnpriced ? "error" : "secondary"} numberOfLines={2}>
        {joinDetails([
          isUnpriced ? "No price" : formatRupeesShort(item.unitPrice),
          item.discountPct > 0 && `${item.discountPct}%\u00a0off`,
        ])}
      </Text>
    </>
  );
}

interface ItemSummaryProps {
  item: QuoteItem;
  thumbnail: ReactNode;
  /** The quantity, or the controls that replace it. */
  trailing: ReactNode;
}

/** The content of an item's row, in the editor and in a read-only quotation. */
export function ItemSummary({ item, thumbnail, trailing }: ItemSummaryProps) {
  const isNarrow = useIsNarrow();
  const name = (
    <Text weight="medium" numberOfLines={2} className="shrink grow">
      {item.nameSnapshot}
    </Text>
  );
  const amount = (
    <Text weight="semibold" tabular className="shrink-0">
      {formatRupees(calculateLineTotal(item))}
    </Text>
  );
  const note = item.note ? (
    <View style={styles.text}>
      <Text variant="footnote" tone="accent" numberOfLines={2}>
        {item.note}
      </Text>
    </View>
  ) : null;

  if (isNarrow) {
    return (
      <View className="gap-1.5 p-3" style={styles.container}>
        <View className="flex-row gap-3" style={styles.container}>
          {thumbnail}
          <View className="flex-1" style={styles.text}>
            {name}
            <ItemDetails item={item} />
            {note}
          </View>
        </View>
        <View
          className="flex-row flex-wrap items-center justify-end gap-2"
          style={styles.container}
        >
          <View className="grow" style={styles.text}>
            {amount}
          </View>
          {trailing}
        </View>
      </View>
    );
  }
  return (
    <View className="flex-row gap-3 p-3" style={styles.container}>
      {thumbnail}
      <View className="flex-1 gap-0.5" style={styles.container}>
        <View className="flex-row gap-2" style={styles.text}>
          {name}
          {amount}
        </View>
        <View className="flex-row items-center gap-2" style={styles.container}>
          <View className="flex-1" style={styles.text}>
            <ItemDetails item={item} />
          </View>
          {trailing}
        </View>
        {note}
      </View>
    </View>
  );
}
