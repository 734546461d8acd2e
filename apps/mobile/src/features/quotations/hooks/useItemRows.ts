import { useRef } from "react";
import type { QuoteItem } from "@/api/types";
import { hasSameRows, type ListRow, listRows } from "../lib/itemRows";
import { useEditedContent } from "./useEditedContent";

/** Returns the editor's list data, which changes only when items are added, removed or moved. */
export function useItemRows(quotationId: string): ListRow[] {
  const cache = useRef<{ items: QuoteItem[]; rows: ListRow[] } | null>(null);
  return useEditedContent(quotationId, ({ items }) => {
    const previous = cache.current;
    if (previous?.items === items) return previous.rows;
    const rows =
      previous && hasSameRows(previous.items, items)
        ? previous.rows
        : listRows(items, previous?.rows);
    cache.current = { items, rows };
    return rows;
  });
}
