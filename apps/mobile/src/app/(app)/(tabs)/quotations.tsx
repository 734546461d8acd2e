import type { ReactNode } from "react";
import { ActivityBell } from "@/features/engagement/components/ActivityBell";
import { FollowUpSection } from "@/features/engagement/components/FollowUpSection";
import { ViewingNowBadge } from "@/features/engagement/components/ViewingNowBadge";
import { useIsViewingNow } from "@/features/engagement/hooks/useIsViewingNow";
import { QuotationListScreen } from "@/features/quotations/components/list/QuotationListScreen";

function LiveActivity({ quotationId, children }: { quotationId: string; children: ReactNode }) {
  return useIsViewingNow(quotationId) ? <ViewingNowBadge quotationId={quotationId} /> : children;
}

export default function QuotationsRoute() {
  return (
    <QuotationListScreen
      headerAction={<ActivityBell />}
      listHeader={<FollowUpSection />}
      LiveActivity={LiveActivity}
    />
  );
}
