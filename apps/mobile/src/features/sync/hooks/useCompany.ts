import type { Company } from "@/api/types";
import { useWorkspaceSelector } from "./useWorkspace";

/** Returns null before the first sync. */
export function useCompany(): Company | null {
  return useWorkspaceSelector((workspace) => workspace.getCompany());
}
