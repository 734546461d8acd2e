import type { SearchHit } from "@/api/search";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import type { ScoredProduct } from "../lib/summaries";

/** Joins `hits` to the phone's catalog. A product that has yet to sync appears once it does. */
export function useScoredProducts(hits: readonly SearchHit[] = []): ScoredProduct[] {
  const workspace = useWorkspace();
  // Subscribes to catalog changes; the lookups below are by id.
  useDocuments("products");
  return hits.flatMap(({ productId, score }) => {
    const product = workspace.getDocument("products", productId);
    return product ? [{ product, score }] : [];
  });
}
