import { useEffect } from "react";
import type { Product } from "@/api/types";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useLocalValue } from "@/features/sync/hooks/useLocalValue";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";

const STORAGE_KEY = "recentProductIds";
const MAX_RECENT_COUNT = 8;
const NO_IDS: string[] = [];

/** Returns the products whose spec sheet was opened last, the latest first. */
export function useRecentProducts(): Product[] {
  const workspace = useWorkspace();
  const [productIds] = useLocalValue(STORAGE_KEY, NO_IDS);
  // Subscribes to catalog changes; the lookups below are by id.
  useDocuments("products");
  return productIds.flatMap((id) => workspace.getDocument("products", id) ?? []);
}

export function useRecordRecentProduct(productId: string): void {
  const workspace = useWorkspace();
  useEffect(() => {
    workspace
      .setLocalValue<string[]>(STORAGE_KEY, (productIds = NO_IDS) =>
        [productId, ...productIds.filter((id) => id !== productId)].slice(0, MAX_RECENT_COUNT),
      )
      // The list is a convenience; a full disk is reported by the writes that matter.
      .catch(() => undefined);
  }, [workspace, productId]);
}
