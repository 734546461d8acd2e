import { router, useLocalSearchParams } from "expo-router";
import { EngagementPanel } from "@/features/engagement/components/EngagementPanel";
import { QuotationScreen } from "@/features/quotations/components/editor/QuotationScreen";

export default function QuotationRoute() {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return (
    <QuotationScreen
      key={id}
      quotationId={id}
      tab={tab === "engagement" ? tab : "details"}
      onChangeTab={(nextTab) => router.setParams({ tab: nextTab })}
      EngagementPanel={EngagementPanel}
    />
  );
}
