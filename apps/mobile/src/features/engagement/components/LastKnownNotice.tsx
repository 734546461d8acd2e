import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { Banner } from "@/components/Banner";
import type { LastKnownQuery } from "@/features/engagement/hooks/useLastKnownQuery";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatDateTime } from "@/lib/dates";

/** Dates the figures on screen while `query` cannot be refreshed. */
export function LastKnownNotice({ query }: { query: LastKnownQuery<unknown> }) {
  const now = useWorkspace().getNow();
  if (!query.failure || !query.fetchedAt) {
    return null;
  }
  return (
    <Banner
      icon={ClockCounterClockwiseIcon}
      title="Last updated:"
      message={formatDateTime(query.fetchedAt, now)}
      action={{ label: "Retry", onPress: query.refetch }}
    />
  );
}
