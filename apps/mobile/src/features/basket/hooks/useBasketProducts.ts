import type { Product } from "@/api/types";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";

/** Returns the basket's products in the order of adding, without those that were deleted since. */
export function useBasketProducts(): Product[] {
  const workspace = useWorkspace();
  const basket = useDocument("baskets", useCurrentUser().id);
  // Subscribes to catalog changes; the lookups below are by id.
  useDocuments("products");
  return (basket?.productIds ?? []).flatMap((id) => workspace.getDocument("products", id) ?? []);
}
