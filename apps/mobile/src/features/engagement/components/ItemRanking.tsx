import { useState } from "react";
import type { Engagement } from "@/api/engagement";
import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { RankedProductRow } from "@/features/engagement/components/RankedProductRow";
import { formatDuration, formatDurationCompact } from "@/features/engagement/lib/durations";
import { formatQuantity } from "@/lib/text";

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 30;

export function ItemRanking({ items }: { items: Engagement["items"] }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const maxSeconds = Math.max(1, items[0]?.seconds ?? 0);
  const currentItems = items.filter((item) => !item.isRemoved);
  const seenCount = currentItems.filter((item) => item.viewCount > 0).length;
  const hiddenCount = items.length - rowCount;
  return (
    <Section title="What they looked at" detail={`${seenCount} of ${currentItems.length} seen`}>
      <RowGroup>
        {items.slice(0, rowCount).map((item) => {
          const views = formatQuantity(item.viewCount, "view");
          const isSeen = item.viewCount > 0;
          return (
            <RankedProductRow
              key={item.itemId}
              productId={item.productId}
              name={item.name}
              detail={item.isRemoved ? "Removed from the quotation" : (item.room ?? undefined)}
              imageUrl={item.imageUrl}
              value={isSeen ? `${views} · ${formatDurationCompact(item.seconds)}` : "Not seen"}
              spokenValue={isSeen ? `${views}, ${formatDuration(item.seconds)}` : "not seen"}
              fraction={item.seconds / maxSeconds}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Row
            title={`Show ${formatQuantity(Math.min(hiddenCount, ROW_COUNT_STEP), "more item")}`}
            tone="accent"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
