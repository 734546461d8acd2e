import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";
import { useDevice } from "@/services";

/** Refetches stale queries in the foreground, and failed queries when the connection returns. */
export function useRefetchOnReconnect(): void {
  const { lifecycle } = useDevice();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(
    () => lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [lifecycle],
  );

  useEffect(() => {
    if (isOnline) {
      void queryClient.refetchQueries({
        type: "active",
        predicate: (query) => query.state.status === "error",
      });
    }
  }, [isOnline, queryClient]);
}
