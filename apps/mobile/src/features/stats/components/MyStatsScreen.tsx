import { router } from "expo-router";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Section } from "@/components/Section";
import { SkeletonRows } from "@/components/Skeleton";
import { StatTile } from "@/components/StatTile";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { ColumnChart } from "@/features/stats/components/ColumnChart";
import { HeadlineFigure } from "@/features/stats/components/HeadlineFigure";
import { StateBreakdown } from "@/features/stats/components/StateBreakdown";
import { useMemberStats } from "@/features/stats/hooks/useMemberStats";
import { formatWinRate, getBucketLabels } from "@/features/stats/lib/labels";
import type { MemberStats } from "@/features/stats/lib/memberStats";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { formatRupeesCompact, formatRupeesShort } from "@/lib/money";
import { formatQuantity } from "@/lib/text";

export function MyStatsScreen() {
  const stats = useMemberStats();
  const hasQuotations = Object.values(stats.stateCounts).some((count) => count > 0);
  return (
    <Screen title="My stats">
      <ScreenScrollView>
        {hasQuotations ? <Figures stats={stats} /> : <NoFigures />}
      </ScreenScrollView>
    </Screen>
  );
}

function NoFigures() {
  const { firstSync, isSyncing } = useSyncStatus();
  if (firstSync && isSyncing) {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      icon={ChartBarIcon}
      title="No figures yet"
      message="Your pipeline and your wins show here once you make a quotation."
    >
      <Button label="Go to quotations" onPress={() => router.dismissTo("/quotations")} />
    </EmptyState>
  );
}

function Figures({ stats }: { stats: MemberStats }) {
  const { stateCounts, weeks } = stats;
  const columns = weeks.map(({ start, quotationCount }, index) => ({
    ...getBucketLabels(start, "week", index === weeks.length - 1),
    value: quotationCount,
    valueLabel: formatQuantity(quotationCount, "quotation"),
  }));
  return (
    <>
      <View className="gap-2">
        <Card className="p-4">
          <HeadlineFigure
            label="Won this month"
            value={formatRupeesShort(stats.monthWonValue)}
            accessory={
              <Text variant="caption" tone="secondary">
                {formatQuantity(stats.monthWonCount, "quotation")}
              </Text>
            }
          />
        </Card>
        <View className="flex-row gap-2">
          <StatTile
            label="Pipeline"
            value={formatRupeesCompact(stats.pipelineValue)}
            detail={`· ${stateCounts.sent + stateCounts.viewed} open`}
          />
          <StatTile
            label="Win rate"
            value={formatWinRate(stateCounts.won, stateCounts.lost)}
            detail="· all time"
          />
        </View>
      </View>
      <Section title="New quotations" detail="Last 8 weeks">
        <Card className="p-4">
          <ColumnChart
            label="New quotations by week"
            columns={columns}
            emptyMessage="No new quotations in the last 8 weeks"
          />
        </Card>
      </Section>
      <StateBreakdown counts={stateCounts} />
    </>
  );
}
