import { useLocalSearchParams } from "expo-router";
import { EngagementPanel } from "@/features/engagement/components/EngagementPanel";
import { MemberQuotationScreen } from "@/features/quotations/components/readOnly/MemberQuotationScreen";

export default function MemberQuotationRoute() {
  const { id, quotationId } = useLocalSearchParams<{ id: string; quotationId: string }>();
  return (
    <MemberQuotationScreen
      memberId={id}
      quotationId={quotationId}
      EngagementPanel={EngagementPanel}
    />
  );
}
