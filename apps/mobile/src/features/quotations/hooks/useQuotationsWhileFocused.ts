import { useIsFocused } from "expo-router";
import { useRef } from "react";
import type { Quotation } from "@/api/types";
import { useWorkspaceSelector } from "@/features/sync/hooks/useWorkspace";

/**
 * Returns the member's quotations, and keeps the last result while another screen covers this
 * one. The list would otherwise be sorted and rendered again for every edit in the editor.
 */
export function useQuotationsWhileFocused(): readonly Quotation[] {
  const isFocused = useIsFocused();
  const lastResult = useRef<readonly Quotation[] | null>(null);
  return useWorkspaceSelector((workspace) => {
    if (isFocused || !lastResult.current) lastResult.current = workspace.getDocuments("quotations");
    return lastResult.current;
  });
}
