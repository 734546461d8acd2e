import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import type { Engagement } from "@/api/engagement";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { PressAction } from "@/components/usePressAction";
import { InsightCard } from "@/features/engagement/components/InsightCard";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatDateTime } from "@/lib/dates";

interface NotOpenedStateProps {
  engagement: Engagement;
  linkCreatedAt: string;
  onShare?: PressAction;
}

export function NotOpenedState({ engagement, linkCreatedAt, onShare }: NotOpenedStateProps) {
  const sharedAt = formatDateTime(linkCreatedAt, useWorkspace().getNow()).replace("Today", "today");
  return (
    <>
      {engagement.insights.length > 0 && <InsightCard engagement={engagement} />}
      <EmptyState
        icon={EnvelopeSimpleIcon}
        title="Not opened yet"
        message={`Shared ${sharedAt}. Their visits will show here as they happen. Chat previews and “Preview as client” never count.`}
      >
        {onShare && (
          <Button
            label="Send again"
            icon={PaperPlaneTiltIcon}
            variant="secondary"
            onPress={onShare}
          />
        )}
      </EmptyState>
    </>
  );
}
