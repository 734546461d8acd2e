import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { DevicesIcon } from "phosphor-react-native/src/icons/Devices";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { View } from "react-native";
import type { Engagement, Insight } from "@/api/engagement";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import { ContactButtons } from "@/features/engagement/components/ContactButtons";

const ICONS: Record<Insight["kind"], IconSource> = {
  accepted: CheckCircleIcon,
  changesRequested: ChatTextIcon,
  cameBack: ArrowsClockwiseIcon,
  expiringSoon: HourglassIcon,
  expired: HourglassIcon,
  notOpened: EyeSlashIcon,
  topItem: EyeIcon,
  anotherDevice: DevicesIcon,
};

function getFallback(isViewingNow?: boolean): Pick<Insight, "text" | "nextStep"> {
  return isViewingNow
    ? { text: "They have it open.", nextStep: "A good moment to offer help." }
    : { text: "They have seen this quotation.", nextStep: null };
}

interface InsightCardProps {
  engagement: Engagement;
  isViewingNow?: boolean;
}

/** The most urgent insight with its next step and the ways to act on it, then the others. */
export function InsightCard({ engagement, isViewingNow }: InsightCardProps) {
  const { contact } = engagement;
  const [first, ...others] = engagement.insights;
  const { text, nextStep } = first ?? getFallback(isViewingNow);
  return (
    <Card>
      <View className="flex-row items-center gap-3 p-3.5">
        <View className="flex-1 items-start gap-1">
          {isViewingNow && <Badge label="Viewing now" tone="success" />}
          <Text weight="semibold" numberOfLines={4}>
            {text}
          </Text>
          {nextStep ? (
            <Text variant="caption" tone="secondary">
              {nextStep}
            </Text>
          ) : null}
        </View>
        {contact && <ContactButtons contact={contact} insightKind={first?.kind} isPrimary />}
      </View>
      {others.length > 0 && (
        <View className="gap-2 border-gray-5 border-t px-3.5 py-3">
          {others.map((insight) => (
            <View key={insight.kind} className="flex-row gap-2.5">
              <Icon source={ICONS[insight.kind]} size={18} tone="accent" />
              <Text variant="caption" numberOfLines={3} className="flex-1">
                {insight.text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
