import { View } from "react-native";
import type { Engagement } from "@/api/engagement";
import { StatTile } from "@/components/StatTile";
import { formatDuration } from "@/features/engagement/lib/durations";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatDateTime, formatRelativeTime } from "@/lib/dates";
import { formatCount } from "@/lib/money";
import { formatQuantity } from "@/lib/text";

const HOUR_MS = 3_600_000;
const UNKNOWN = "–";

/** A synced quotation has the required figures; the others need the server. */
type Figures = Pick<Engagement, "openCount" | "firstOpenedAt" | "lastOpenedAt"> &
  Partial<Pick<Engagement, "deviceCount" | "totalSeconds">>;

function formatOpenTime(openedAt: string | null, now: Date): string {
  if (!openedAt) {
    return UNKNOWN;
  }
  if (now.getTime() - Date.parse(openedAt) >= HOUR_MS) {
    // A narrow tile breaks the line after the day rather than inside the time.
    return formatDateTime(openedAt, now).replace(/ (?=[ap]m$)/, "\u00a0");
  }
  return formatRelativeTime(openedAt, now).replace(/^j/, "J");
}

export function EngagementTiles({ figures }: { figures: Figures }) {
  const now = useWorkspace().getNow();
  const { openCount, deviceCount, totalSeconds } = figures;
  return (
    <>
      <View className="flex-row gap-2">
        <StatTile
          label="Opens"
          value={formatCount(openCount)}
          detail={deviceCount ? `on ${formatQuantity(deviceCount, "device")}` : undefined}
        />
        <StatTile
          label="Viewing time"
          value={totalSeconds === undefined ? UNKNOWN : formatDuration(totalSeconds)}
        />
      </View>
      <View className="flex-row gap-2">
        <StatTile label="First opened" value={formatOpenTime(figures.firstOpenedAt, now)} />
        <StatTile label="Last opened" value={formatOpenTime(figures.lastOpenedAt, now)} />
      </View>
    </>
  );
}
