import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { TotalsBreakdown } from "../TotalsBreakdown";

export function EditorTotals() {
  const { quotationId } = useEditor();
  const items = useEditedContent(quotationId, (content) => content.items);
  const quoteDiscountPct = useEditedContent(quotationId, (content) => content.quoteDiscountPct);
  return <TotalsBreakdown items={items} quoteDiscountPct={quoteDiscountPct} />;
}
