import { router, usePathname } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { ActivityEntry } from "@/api/engagement";
import { showToast, type Toast, useToastStore } from "@/components/overlay/toasts";
import { useLiveUpdates } from "@/features/engagement/hooks/useLiveUpdates";
import {
  getActivityHref,
  getActivityTitle,
  isNewActivity,
} from "@/features/engagement/lib/activity";
import { useServerEvent } from "@/features/sync/hooks/useServerEvent";
import { navigateFromSheet } from "@/lib/navigation";
import { useDevice } from "@/services";

function createToast(entry: ActivityEntry, onView: () => void): Toast {
  return {
    message: getActivityTitle(entry),
    tone: entry.kind === "accepted" ? "success" : "info",
    actions: [{ label: "View", onPress: onView }],
  };
}

/** Announces each open and response on whichever screen is showing. Mount it once. */
export function EngagementToasts() {
  const { haptics } = useDevice();
  const currentToast = useToastStore((state) => state.toast);
  const [pendingToast, setPendingToast] = useState<Toast | null>(null);
  const shownToast = useRef<Toast | null>(null);
  const announcedIds = useRef(new Set<string>());
  const pathname = usePathname();
  // A toast outlives the route on which it appeared.
  const isSheetOpen = useRef(false);
  useLiveUpdates();

  useEffect(() => {
    isSheetOpen.current = pathname.startsWith("/sheet/");
  }, [pathname]);

  function viewEntry(entry: ActivityEntry): void {
    if (isSheetOpen.current) {
      navigateFromSheet(getActivityHref(entry));
    } else {
      router.navigate(getActivityHref(entry));
    }
  }

  useServerEvent<ActivityEntry>("engagement", (entry) => {
    if (isNewActivity(entry) && !announcedIds.current.has(entry.id)) {
      announcedIds.current.add(entry.id);
      setPendingToast(createToast(entry, () => viewEntry(entry)));
    }
  });

  useEffect(() => {
    // Replacing another feature's toast would take away its Undo or Retry.
    const isBlocked = currentToast?.actions && currentToast !== shownToast.current;
    if (pendingToast && !isBlocked) {
      shownToast.current = pendingToast;
      setPendingToast(null);
      showToast(pendingToast);
      haptics.playSuccess();
    }
  }, [pendingToast, currentToast, haptics]);

  return null;
}
