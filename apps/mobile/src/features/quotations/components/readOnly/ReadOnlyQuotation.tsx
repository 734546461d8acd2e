import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import type { Customer, QuoteItem } from "@/api/types";
import { Card, CardSegment, RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { Section, SectionHeader } from "@/components/Section";
import { ScreenList } from "@/components/screen/ScreenList";
import { Text } from "@/components/Text";
import { CustomerCard } from "@/features/customers/components/CustomerCard";
import { formatCalendarDate } from "@/lib/dates";
import { formatCount, formatRupees } from "@/lib/money";
import type { QuotationContent } from "../../lib/content";
import { getRowKey, getRowKind, type ListRow, listRows } from "../../lib/itemRows";
import { calculateRoomSubtotal } from "../../lib/rooms";
import { ItemSummary } from "../ItemSummary";
import { ItemThumbnail } from "../ItemThumbnail";
import { TotalsBreakdown } from "../TotalsBreakdown";

function ReadOnlyRow({ row, items }: { row: ListRow; items: readonly QuoteItem[] }) {
  if (row.kind === "room") {
    const subtotal = formatRupees(calculateRoomSubtotal(items, row.room));
    return (
      <View className={row.isFirst ? "pt-1" : "pt-5"}>
        <SectionHeader title={row.heading} detail={subtotal} />
      </View>
    );
  }
  const item = items.find(({ id }) => id === row.itemId);
  if (!item) return null;
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <ItemSummary
        item={item}
        thumbnail={
          <ItemThumbnail
            productId={item.productId}
            name={item.nameSnapshot}
            imageUrl={item.imageUrls[0]}
          />
        }
        trailing={
          <Text weight="medium" tone="secondary" tabular>
            Qty {formatCount(item.qty)}
          </Text>
        }
      />
    </CardSegment>
  );
}

interface ReadOnlyQuotationProps {
  content: QuotationContent;
  customer: Customer | undefined;
  notice: ReactNode;
}

export function ReadOnlyQuotation({ content, customer, notice }: ReadOnlyQuotationProps) {
  const { items, quoteDiscountPct, validUntil, terms } = content;
  const rows = useMemo(() => listRows(items), [items]);
  return (
    <ScreenList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      renderItem={({ item: row }) => <ReadOnlyRow row={row} items={items} />}
      ListHeaderComponent={
        <View className="gap-2 pb-4">
          {notice}
          <CustomerCard customer={customer} />
        </View>
      }
      ListEmptyComponent={
        <RowGroup>
          <Row title="No items" tone="secondary" />
        </RowGroup>
      }
      ListFooterComponent={
        <View className="gap-3 pt-3">
          <TotalsBreakdown items={items} quoteDiscountPct={quoteDiscountPct} />
          <RowGroup>
            <Row title="Valid until" value={formatCalendarDate(validUntil)} />
          </RowGroup>
          {terms !== "" && (
            <View className="pt-2">
              <Section title="Terms">
                <Card className="p-4">
                  <Text variant="caption" selectable>
                    {terms}
                  </Text>
                </Card>
              </Section>
            </View>
          )}
        </View>
      }
    />
  );
}
