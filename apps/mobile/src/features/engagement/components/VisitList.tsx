import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { DeviceTabletIcon } from "phosphor-react-native/src/icons/DeviceTablet";
import { GlobeSimpleIcon } from "phosphor-react-native/src/icons/GlobeSimple";
import { LaptopIcon } from "phosphor-react-native/src/icons/Laptop";
import { useState } from "react";
import type { Engagement } from "@/api/engagement";
import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { formatDuration } from "@/features/engagement/lib/durations";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatDateTime } from "@/lib/dates";
import { formatCount } from "@/lib/money";
import { formatQuantity, joinDetails } from "@/lib/text";

const COLLAPSED_COUNT = 5;
const DEVICES = {
  phone: { label: "Phone", icon: DeviceMobileIcon },
  tablet: { label: "Tablet", icon: DeviceTabletIcon },
  computer: { label: "Computer", icon: LaptopIcon },
  unknown: { label: "Browser", icon: GlobeSimpleIcon },
};

interface VisitListProps {
  engagement: Engagement;
  liveVisitIds: string[];
}

export function VisitList({ engagement, liveVisitIds }: VisitListProps) {
  const { visits, openCount, deviceCount } = engagement;
  const now = useWorkspace().getNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownVisits = isExpanded ? visits : visits.slice(0, COLLAPSED_COUNT);
  const hiddenCount = visits.length - shownVisits.length;
  return (
    <Section
      title="Visits"
      detail={openCount > visits.length && `Latest ${visits.length} of ${formatCount(openCount)}`}
      footnote="Time counts only while the page is on screen and in use. Coming back within 30 minutes is the same visit."
    >
      <RowGroup>
        {shownVisits.map((visit) => {
          const device = DEVICES[visit.device ?? "unknown"];
          return (
            <Row
              key={visit.id}
              icon={device.icon}
              title={formatDateTime(visit.openedAt, now)}
              description={joinDetails([
                device.label,
                deviceCount > 1 && visit.deviceNumber !== null && `device ${visit.deviceNumber}`,
                liveVisitIds.includes(visit.id) && "still open",
              ])}
              value={formatDuration(visit.seconds)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Row
            title={`Show ${formatQuantity(hiddenCount, "earlier visit")}`}
            tone="accent"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
