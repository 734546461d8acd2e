import { useState } from "react";
import { View } from "react-native";
import type { ImportPreview, PreviewRow } from "@/api/catalogAdmin";
import { CardSegment } from "@/components/Card";
import { Chip, ChipRow } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { ScreenList } from "@/components/screen/ScreenList";
import { Text } from "@/components/Text";
import { formatCount, formatRupeesShort } from "@/lib/money";
import { joinDetails } from "@/lib/text";

const GROUPS = [
  { status: "new", label: "New", note: "These will be added. Prices are shown before GST." },
  { status: "changed", label: "Changed", note: "Only what is shown here will change." },
  {
    status: "invalid",
    label: "Invalid",
    note: "These will be left out. Fix them in the file and import it again.",
  },
  { status: "skipped", label: "Skipped", note: "These rows are not products." },
] as const;

function PreviewRowView({ row }: { row: PreviewRow }) {
  const rowLabel = `Row ${row.rowNumber}`;
  const title = row.name || row.modelNo;
  return (
    <View accessible className="gap-1.5 px-4 py-3">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {title || rowLabel}
          </Text>
          {title ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {joinDetails([rowLabel, row.modelNo !== title && row.modelNo])}
            </Text>
          ) : null}
        </View>
        {row.status === "new" && row.price !== null && (
          <Text weight="semibold" tabular>
            {formatRupeesShort(row.price)}
          </Text>
        )}
      </View>
      {row.changes.map(({ label, before, after }) => (
        <View key={label} className="flex-row gap-3">
          <Text variant="caption" tone="secondary" className="w-20">
            {label}
          </Text>
          <Text variant="caption" tone="secondary" tabular className="flex-1">
            {before ? `${before} → ` : ""}
            <Text variant="caption" weight="semibold" tabular>
              {after}
            </Text>
          </Text>
        </View>
      ))}
      {row.reason ? (
        <Text variant="caption" tone={row.status === "invalid" ? "error" : "secondary"}>
          {row.reason}
        </Text>
      ) : null}
    </View>
  );
}

export function ImportPreviewList({ preview }: { preview: ImportPreview }) {
  const groups = GROUPS.map((group) => ({
    ...group,
    count: preview.counts[`${group.status}Count`],
  })).filter((group) => group.count > 0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const group = groups[selectedIndex];
  if (!group) {
    return <EmptyState title="Already up to date" message="The catalog matches this price list." />;
  }
  const rows = preview.rows.filter((row) => row.status === group.status);
  return (
    <>
      <View className="px-4 pt-3">
        <ChipRow>
          {groups.map(({ status, label, count }, index) => (
            <Chip
              key={status}
              label={`${label} · ${formatCount(count)}`}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </ChipRow>
      </View>
      <ScreenList
        key={group.status}
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        ListHeaderComponent={
          <Text variant="caption" tone="secondary" className="px-1 pb-3">
            {group.note}
            {rows.length < group.count ? ` The first ${formatCount(rows.length)} are listed.` : ""}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <PreviewRowView row={item} />
          </CardSegment>
        )}
      />
    </>
  );
}
