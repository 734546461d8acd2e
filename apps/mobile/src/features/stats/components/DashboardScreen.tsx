import { router } from "expo-router";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Dashboard, DashboardPeriod } from "@/api/stats";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { EmptyState, ErrorState } from "@/components/EmptyState";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton, SkeletonRows } from "@/components/Skeleton";
import { StatTile } from "@/components/StatTile";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { LastKnownNotice } from "@/features/engagement/components/LastKnownNotice";
import { RankedProductRow } from "@/features/engagement/components/RankedProductRow";
import { formatDuration } from "@/features/engagement/lib/durations";
import { MemberChart } from "@/features/stats/components/MemberChart";
import { StateBreakdown } from "@/features/stats/components/StateBreakdown";
import { WonCard } from "@/features/stats/components/WonCard";
import { useDashboard } from "@/features/stats/hooks/useDashboard";
import { formatWinRate } from "@/features/stats/lib/labels";
import { formatCount, formatRupeesCompact } from "@/lib/money";
import { formatQuantity } from "@/lib/text";

/** Fits "₹12.25 Cr"; the third tile wraps on a narrow screen. */
const MIN_TILE_WIDTH = 108;
const PERIODS = [
  { value: "30d", label: "30 days" },
  { value: "90d", label: "90 days" },
  { value: "year", label: "Year" },
] as const;

export function DashboardScreen() {
  const [period, setPeriod] = useState<DashboardPeriod>("30d");
  const query = useDashboard(period);
  return (
    <Screen
      title="Dashboard"
      controls={
        <SegmentedControl label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      }
    >
      <ScreenScrollView>
        <LastKnownNotice query={query} />
        {query.data && <Figures dashboard={query.data} />}
        {!query.data && query.failure && <ErrorState {...query.failure} onRetry={query.refetch} />}
        {!query.data && !query.failure && <DashboardSkeleton />}
      </ScreenScrollView>
    </Screen>
  );
}

function Figures({ dashboard }: { dashboard: Dashboard }) {
  const { totals } = dashboard;
  const { fontScale } = useWindowDimensions();
  if (Object.values(totals.stateCounts).every((count) => count === 0)) {
    return (
      <EmptyState
        icon={ChartBarIcon}
        title="No figures yet"
        message="Wins, pipeline and each member’s share show here once the team makes quotations."
      >
        <Button label="Go to quotations" onPress={() => router.dismissTo("/quotations")} />
      </EmptyState>
    );
  }
  return (
    <>
      <View className="gap-2">
        <WonCard dashboard={dashboard} />
        <View className="flex-row flex-wrap gap-2">
          {[
            { label: "Pipeline", value: formatRupeesCompact(totals.pipelineValue) },
            { label: "Quotations", value: formatCount(totals.quotationCount) },
            { label: "Win rate", value: formatWinRate(totals.wonCount, totals.lostCount) },
          ].map((tile) => (
            <View
              key={tile.label}
              className="flex-1 flex-row"
              style={{ minWidth: MIN_TILE_WIDTH * fontScale }}
            >
              <StatTile {...tile} />
            </View>
          ))}
        </View>
      </View>
      <MemberChart members={dashboard.members} />
      <ProductRanking
        title="Most quoted"
        products={dashboard.mostQuoted}
        formatValue={(count) => formatQuantity(count, "quotation")}
      />
      <ProductRanking
        title="Most viewed"
        products={dashboard.mostViewed}
        formatValue={formatDuration}
      />
      <StateBreakdown counts={totals.stateCounts} />
    </>
  );
}

interface ProductRankingProps {
  title: string;
  products: Dashboard["mostQuoted"];
  formatValue: (value: number) => string;
}

function ProductRanking({ title, products, formatValue }: ProductRankingProps) {
  const [first] = products;
  if (!first) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {products.map((product) => (
          <RankedProductRow
            key={product.id}
            productId={product.id}
            name={product.name}
            detail={product.modelNo}
            imageUrl={product.imageUrl}
            value={formatValue(product.value)}
            fraction={product.value / first.value}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function DashboardSkeleton() {
  return (
    <>
      <View className="gap-2">
        <Skeleton className="h-[246px] rounded-2xl" />
        <Skeleton className="h-[68px] rounded-2xl" />
      </View>
      <SkeletonRows />
    </>
  );
}
