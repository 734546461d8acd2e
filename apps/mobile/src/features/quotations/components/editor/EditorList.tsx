import type { ListRenderItemInfo } from "@shopify/flash-list";
import { memo } from "react";
import { CardSegment } from "@/components/Card";
import { ScreenList } from "@/components/screen/ScreenList";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useEditor } from "../../hooks/useEditor";
import { useItemRows } from "../../hooks/useItemRows";
import { getRowKey, getRowKind, type ListRow } from "../../lib/itemRows";
import { EditorItemRow } from "./EditorItemRow";
import { EditorListFooter } from "./EditorListFooter";
import { EditorListHeader } from "./EditorListHeader";
import { EditorRoomHeading } from "./EditorRoomHeading";
import { NoItemsCard } from "./NoItemsCard";

function renderRow({ item: row }: ListRenderItemInfo<ListRow>) {
  const { isFirst, isLast } = row;
  return row.kind === "room" ? (
    <EditorRoomHeading room={row.room} heading={row.heading} isFirst={isFirst} isLast={isLast} />
  ) : (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <EditorItemRow itemId={row.itemId} />
    </CardSegment>
  );
}

export const EditorList = memo(function EditorList() {
  const rows = useItemRows(useEditor().quotationId);
  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      // Scrolls a focused quantity field above the keyboard.
      renderScrollComponent={ScreenScrollView}
      ListHeaderComponent={EditorListHeader}
      ListEmptyComponent={NoItemsCard}
      ListFooterComponent={EditorListFooter}
    />
  );
});
