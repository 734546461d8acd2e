import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Schemas } from "@/api/types";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useApi } from "@/services";

const QUERY_KEY = ["team"];

export function useTeam() {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => api.team.listUsers() });
}

/** Each action resolves once the team list shows its result. */
export function useTeamActions() {
  const { team } = useApi();
  const queryClient = useQueryClient();
  const workspace = useWorkspace();

  async function refreshAfter<Result>(request: Promise<Result>): Promise<Result> {
    const result = await request;
    // The change can concern the admin's own account or quotations.
    void workspace.syncNow();
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    return result;
  }

  return {
    addMember: (member: Schemas["UserInput"]) => refreshAfter(team.createUser(member)),
    updateMember: (memberId: string, changes: Schemas["UserChanges"]) =>
      refreshAfter(team.updateUser(memberId, changes)),
    transferQuotations: (memberId: string, toUserId: string) =>
      refreshAfter(team.transferQuotations(memberId, { toUserId })),
  };
}
