import { type ReactNode, useEffect, useState } from "react";
import type { User } from "@/api/types";
import { useApi, useDevice } from "@/services";
import { WorkspaceContext } from "../hooks/useWorkspace";
import { createMutex } from "../lib/mutex";
import { openWorkspace, type Workspace } from "../lib/workspace";

interface WorkspaceProviderProps {
  userId: string;
  /** Receives the signed-in user from every sync. A new function reopens the workspace. */
  onUser?: (user: User) => void;
  /** Rendered while the user's data is read from disk. */
  fallback?: ReactNode;
  children: ReactNode;
}

type LoadResult = { userId: string; workspace: Workspace } | { error: unknown };

export function WorkspaceProvider({
  userId,
  onUser,
  fallback,
  children,
}: WorkspaceProviderProps): ReactNode {
  const api = useApi();
  const device = useDevice();
  const [runExclusive] = useState(createMutex);
  const [result, setResult] = useState<LoadResult>();

  useEffect(() => {
    let isCurrent = true;
    // A workspace opens only after the previous one has finished writing.
    const opening = runExclusive(() => openWorkspace({ api, device, userId, onUser }));
    opening.then(
      (workspace) => {
        if (!isCurrent) return;
        workspace.startSyncing();
        setResult({ userId, workspace });
      },
      (error) => setResult({ error }),
    );
    return () => {
      isCurrent = false;
      runExclusive(async () => (await opening).close()).catch(() => undefined);
    };
  }, [api, device, userId, onUser, runExclusive]);

  if (result && "error" in result) throw result.error;
  if (result?.userId !== userId) return fallback;
  return <WorkspaceContext value={result.workspace}>{children}</WorkspaceContext>;
}
