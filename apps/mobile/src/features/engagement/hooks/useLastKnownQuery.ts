import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { getErrorMessage, isConnectionError } from "@/api/errors";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";
import { useLocalValue } from "@/features/sync/hooks/useLocalValue";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";

// Change the version when a stored reply's shape changes incompatibly.
const KEY_PREFIX = "lastKnown.v1";
const INDEX_KEY = "lastKnown.keys";
const MAX_STORED_REPLY_COUNT = 100;

type Workspace = ReturnType<typeof useWorkspace>;

interface StoredReply<Data> {
  data: Data;
  fetchedAt: string;
}

export interface LastKnownQuery<Data> {
  data: Data | undefined;
  fetchedAt: string | undefined;
  /** False while `data` comes from an earlier request than this screen's own. */
  isCurrent: boolean;
  /** Why `data` is missing or could not be refreshed. */
  failure: { isOffline: boolean; message: string } | null;
  refetch: () => Promise<unknown>;
}

interface LastKnownQueryOptions<Data> {
  queryKey: readonly string[];
  queryFn: () => Promise<Data>;
  refetchInterval?: number;
  /** The query is fetched again when this value changes. */
  revision?: unknown;
  enabled?: boolean;
}

async function storeReply(workspace: Workspace, key: string, data: unknown): Promise<void> {
  const otherKeys = (workspace.getLocalValue<string[]>(INDEX_KEY) ?? []).filter((k) => k !== key);
  const keys = [key, ...otherKeys];
  await Promise.all([
    workspace.setLocalValue(key, { data, fetchedAt: workspace.getNow().toISOString() }),
    workspace.setLocalValue(INDEX_KEY, keys.slice(0, MAX_STORED_REPLY_COUNT)),
    ...keys.slice(MAX_STORED_REPLY_COUNT).map((old) => workspace.setLocalValue(old, undefined)),
  ]);
}

/** A server query whose latest reply is kept on the phone, for use offline and after a restart. */
export function useLastKnownQuery<Data>({
  revision,
  enabled = true,
  ...options
}: LastKnownQueryOptions<Data>): LastKnownQuery<Data> {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const storageKey = [KEY_PREFIX, ...options.queryKey].join(".");
  const [stored] = useLocalValue<StoredReply<Data> | null>(storageKey, null);
  const { data, dataUpdatedAt, error, isFetchedAfterMount, refetch } = useQuery({
    ...options,
    enabled: enabled && isOnline,
    networkMode: "always",
    retry: false,
    staleTime: 0,
  });

  useEffect(() => {
    if (isFetchedAfterMount && dataUpdatedAt > 0) {
      // The reply is already on screen; a full disk only costs its offline copy.
      storeReply(workspace, storageKey, data).catch(() => undefined);
    }
  }, [workspace, storageKey, data, dataUpdatedAt, isFetchedAfterMount]);

  const fetchedRevision = useRef(revision);
  useEffect(() => {
    if (enabled && isOnline && fetchedRevision.current !== revision) {
      fetchedRevision.current = revision;
      void refetch();
    }
  }, [enabled, isOnline, revision, refetch]);

  const failure = getFailure(isOnline, error);
  return {
    data: data ?? stored?.data,
    fetchedAt: stored?.fetchedAt,
    isCurrent: isFetchedAfterMount && !failure,
    failure,
    refetch,
  };
}

function getFailure(isOnline: boolean, error: unknown): LastKnownQuery<unknown>["failure"] {
  if (!isOnline || (error && isConnectionError(error))) {
    return { isOffline: true, message: "Connect to the internet to load this." };
  }
  return error ? { isOffline: false, message: getErrorMessage(error) } : null;
}
