import { useMemo } from "react";
import { calculateMemberStats, type MemberStats } from "@/features/stats/lib/memberStats";
import { useCompany } from "@/features/sync/hooks/useCompany";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { DEFAULT_TIME_ZONE } from "@/lib/dates";

export function useMemberStats(): MemberStats {
  const workspace = useWorkspace();
  const quotations = useDocuments("quotations");
  const timeZone = useCompany()?.timeZone ?? DEFAULT_TIME_ZONE;
  return useMemo(
    () => calculateMemberStats(quotations, workspace.getNow(), timeZone),
    [quotations, workspace, timeZone],
  );
}
