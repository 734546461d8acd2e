import { router } from "expo-router";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { showToast } from "@/components/overlay/toasts";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { type PressAction, usePressAction } from "@/components/usePressAction";
import { ContactButtons } from "@/features/engagement/components/ContactButtons";
import { useFollowUps } from "@/features/engagement/hooks/useFollowUps";
import type { PendingFollowUp } from "@/features/engagement/lib/followUps";

const COLLAPSED_COUNT = 2;

function FollowUpCard({
  followUp,
  onComplete,
}: {
  followUp: PendingFollowUp;
  onComplete: PressAction;
}) {
  const { quotationId, contact, insight } = followUp;
  const { handlePress, isPending } = usePressAction(onComplete);
  return (
    <View className="flex-row items-center rounded-2xl bg-accent-3 pr-3">
      <Pressable
        role="button"
        aria-label={`Mark ${contact.name} as followed up`}
        onPress={handlePress}
        className="w-11 items-center justify-center self-stretch active:opacity-60"
      >
        <Icon source={isPending ? CheckCircleIcon : CircleIcon} size={22} tone="accent" />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Follow up with ${contact.name}. ${insight.text}`}
        onPress={() => router.navigate(`/quotation/${quotationId}?tab=engagement`)}
        className="min-h-[68px] flex-1 justify-center py-2.5 pr-2 active:opacity-60"
      >
        <Text weight="semibold" numberOfLines={1}>
          {contact.name}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={3}>
          {insight.text}
        </Text>
      </Pressable>
      <ContactButtons contact={contact} insightKind={insight.kind} />
    </View>
  );
}

export function FollowUpSection() {
  const { followUps, setCompleted } = useFollowUps();
  const [isExpanded, setIsExpanded] = useState(false);
  if (followUps.length === 0) {
    return null;
  }

  async function completeFollowUp({ quotationId, contact }: PendingFollowUp): Promise<void> {
    await setCompleted(quotationId, true);
    showToast({
      message: `Followed up with ${contact.name}`,
      actions: [{ label: "Undo", onPress: () => setCompleted(quotationId, false) }],
    });
  }

  const toggle = followUps.length > COLLAPSED_COUNT && (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="-my-3.5 min-h-11 justify-center pl-4 active:opacity-60"
    >
      <Text variant="caption" weight="semibold" tone="accent">
        {isExpanded ? "Show fewer" : `Show all ${followUps.length}`}
      </Text>
    </Pressable>
  );
  return (
    <Section title="Follow up" detail={toggle}>
      <View className="gap-2">
        {(isExpanded ? followUps : followUps.slice(0, COLLAPSED_COUNT)).map((followUp) => (
          <FollowUpCard
            key={followUp.quotationId}
            followUp={followUp}
            onComplete={() => completeFollowUp(followUp)}
          />
        ))}
      </View>
    </Section>
  );
}
