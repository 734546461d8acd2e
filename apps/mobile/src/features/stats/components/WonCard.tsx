import { TrendDownIcon } from "phosphor-react-native/src/icons/TrendDown";
import { TrendUpIcon } from "phosphor-react-native/src/icons/TrendUp";
import { View } from "react-native";
import type { Dashboard } from "@/api/stats";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { ColumnChart } from "@/features/stats/components/ColumnChart";
import { HeadlineFigure } from "@/features/stats/components/HeadlineFigure";
import { calculateChangePercent, getBucketLabels } from "@/features/stats/lib/labels";
import { formatRupeesCompact, formatRupeesShort } from "@/lib/money";

function ChangeBadge({ percent }: { percent: number }) {
  const isRise = percent >= 0;
  const tone = isRise ? "success" : "error";
  return (
    <View
      accessible
      role="group"
      aria-label={`${isRise ? "Up" : "Down"} ${Math.abs(percent)}% on the period before`}
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${isRise ? "bg-success/10" : "bg-error/10"}`}
    >
      <Icon source={isRise ? TrendUpIcon : TrendDownIcon} size={14} tone={tone} weight="bold" />
      <Text variant="footnote" weight="semibold" tone={tone} tabular>
        {Math.abs(percent)}%
      </Text>
    </View>
  );
}

export function WonCard({ dashboard }: { dashboard: Dashboard }) {
  const { totals, buckets, bucketUnit } = dashboard;
  const changePercent = calculateChangePercent(totals.wonValue, dashboard.previousWonValue);
  const columns = buckets.map(({ start, wonValue }, index) => ({
    ...getBucketLabels(start, bucketUnit, index === buckets.length - 1),
    value: wonValue,
    valueLabel: formatRupeesShort(wonValue),
  }));
  return (
    <Card className="gap-1 p-4">
      <HeadlineFigure
        label="Won"
        value={formatRupeesCompact(totals.wonValue)}
        accessory={changePercent !== null && <ChangeBadge percent={changePercent} />}
      />
      <ColumnChart
        label={`Won value by ${bucketUnit}`}
        columns={columns}
        emptyMessage="Nothing won in this period"
      />
    </Card>
  );
}
