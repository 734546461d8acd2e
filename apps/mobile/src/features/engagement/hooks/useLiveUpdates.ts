import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { ActivityEntry } from "@/api/engagement";
import { upsertActivity } from "@/features/engagement/lib/activity";
import {
  ACTIVITY_KEY,
  FOLLOW_UPS_KEY,
  getEngagementKey,
} from "@/features/engagement/lib/queryKeys";
import { addLiveVisit, removeLiveVisit } from "@/features/engagement/stores/liveVisits";
import { useServerEvent } from "@/features/sync/hooks/useServerEvent";

/** Three missed heartbeats end a visit whose `close` was lost. */
const LIVE_TIMEOUT_MS = 15_000;

/** Applies the server's `engagement` events to "Viewing now" and to the cached queries. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const [timers] = useState(() => new Map<string, ReturnType<typeof setTimeout>>());

  function endVisit(visitId: string): void {
    clearTimeout(timers.get(visitId));
    timers.delete(visitId);
    removeLiveVisit(visitId);
  }

  useServerEvent<ActivityEntry>("engagement", (entry) => {
    if (entry.isLive) {
      clearTimeout(timers.get(entry.id));
      timers.set(entry.id, setTimeout(endVisit, LIVE_TIMEOUT_MS, entry.id));
      addLiveVisit(entry);
    } else {
      endVisit(entry.id);
      void queryClient.invalidateQueries({ queryKey: FOLLOW_UPS_KEY });
    }
    queryClient.setQueryData<ActivityEntry[]>(
      ACTIVITY_KEY,
      (entries) => entries && upsertActivity(entries, entry),
    );
    if (entry.quotationId) {
      void queryClient.invalidateQueries({ queryKey: getEngagementKey(entry.quotationId) });
    }
  });

  useEffect(
    () => () => {
      for (const [visitId, timer] of timers) {
        clearTimeout(timer);
        removeLiveVisit(visitId);
      }
    },
    [timers],
  );
}
