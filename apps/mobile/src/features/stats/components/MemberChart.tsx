import { router } from "expo-router";
import { Pressable, View } from "react-native";
import type { Dashboard } from "@/api/stats";
import { RowGroup } from "@/components/Card";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { StackedBar } from "@/features/stats/components/StackedBar";
import { formatWinRate } from "@/features/stats/lib/labels";
import { formatRupeesCompact } from "@/lib/money";
import { formatQuantity, joinDetails } from "@/lib/text";
import { usePalette } from "@/lib/theme";

type Member = Dashboard["members"][number];

function hasFigures(member: Member): boolean {
  return member.pipelineValue + member.quotationCount + member.wonCount + member.lostCount > 0;
}

function LegendEntry({ label, className }: { label: string; className: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${className}`} />
      <Text variant="caption" weight="medium" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

function MemberRow({ member, maxValue }: { member: Member; maxValue: number }) {
  const palette = usePalette();
  const won = formatRupeesCompact(member.wonValue);
  const pipeline = formatRupeesCompact(member.pipelineValue);
  const details = joinDetails([
    formatQuantity(member.quotationCount, "quotation"),
    member.wonCount + member.lostCount > 0 &&
      `${formatWinRate(member.wonCount, member.lostCount)} win rate`,
    !member.active && "access removed",
  ]);
  return (
    <Pressable
      role="button"
      aria-label={`${member.name}: won ${won}, pipeline ${pipeline}, ${details}`}
      onPress={() => router.navigate(`/admin/member/${member.id}`)}
      className="gap-2 px-4 py-3 active:bg-gray-3"
    >
      <View className="flex-row items-center gap-3">
        <Text weight="medium" numberOfLines={2} className="flex-1">
          {member.name}
        </Text>
        <Text variant="caption" tone="secondary" tabular>
          <Text variant="caption" weight="semibold" tabular>
            {won}
          </Text>
          {` · ${pipeline}`}
        </Text>
      </View>
      {member.wonValue + member.pipelineValue > 0 && (
        <StackedBar
          maxValue={maxValue}
          segments={[
            { value: member.wonValue, color: palette.accent[9] },
            { value: member.pipelineValue, color: palette.gray[8] },
          ]}
        />
      )}
      <Text variant="footnote" tone="secondary">
        {details}
      </Text>
    </Pressable>
  );
}

export function MemberChart({ members }: { members: Member[] }) {
  const maxValue = Math.max(...members.map((member) => member.wonValue + member.pipelineValue));
  const legend = (
    <View aria-hidden className="flex-row gap-3">
      <LegendEntry label="Won" className="bg-accent-9" />
      <LegendEntry label="Pipeline" className="bg-gray-8" />
    </View>
  );
  return (
    <Section
      title="By member"
      detail={legend}
      footnote="Pipeline is every quotation that is sent or viewed now, whatever the period. Values include GST."
    >
      <RowGroup>
        {members
          .filter((member) => member.active || hasFigures(member))
          .map((member) => (
            <MemberRow key={member.id} member={member} maxValue={maxValue} />
          ))}
      </RowGroup>
    </Section>
  );
}
