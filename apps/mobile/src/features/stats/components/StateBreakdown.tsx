import { View } from "react-native";
import type { QuotationState } from "@/api/types";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { QUOTATION_STATES, STATE_LABELS } from "@/features/quotations/lib/states";
import { StackedBar } from "@/features/stats/components/StackedBar";
import { formatCount } from "@/lib/money";
import { usePalette } from "@/lib/theme";

export function StateBreakdown({ counts }: { counts: Record<QuotationState, number> }) {
  const palette = usePalette();
  const colors = {
    draft: palette.gray[8],
    sent: palette.info,
    viewed: palette.accent[9],
    won: palette.success,
    lost: palette.error,
  };
  const maxCount = Math.max(...Object.values(counts));
  return (
    <Section title="By state" detail="All time">
      <Card className="gap-3 p-4">
        {QUOTATION_STATES.map((state) => (
          <View
            key={state}
            accessible
            role="group"
            aria-label={`${STATE_LABELS[state]}: ${counts[state]}`}
            className="flex-row items-center gap-3"
          >
            <Text weight="medium" numberOfLines={1} className="w-[28%]">
              {STATE_LABELS[state]}
            </Text>
            <View className="flex-1">
              <StackedBar
                segments={[{ value: counts[state], color: colors[state] }]}
                maxValue={maxCount}
              />
            </View>
            <Text weight="semibold" tabular className="w-[17%] text-right">
              {formatCount(counts[state])}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
