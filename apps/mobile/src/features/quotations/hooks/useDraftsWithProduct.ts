import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { getProductQty } from "../lib/itemEdits";
import { sortByActivity } from "../lib/listing";
import { getQuotationTitle } from "../lib/targets";

interface DraftWithProduct {
  quotationId: string;
  /** The customer's name, or the number of a draft that has no customer. */
  title: string;
  qty: number;
}

/** Returns the drafts that hold `productId`, newest first. */
export function useDraftsWithProduct(productId: string): DraftWithProduct[] {
  const workspace = useWorkspace();
  const drafts = useDocuments("quotations").filter(
    ({ state, items }) => state === "draft" && getProductQty(items, productId) > 0,
  );
  return sortByActivity(drafts).map((draft) => ({
    quotationId: draft.id,
    title: getQuotationTitle(workspace, draft),
    qty: getProductQty(draft.items, productId),
  }));
}
