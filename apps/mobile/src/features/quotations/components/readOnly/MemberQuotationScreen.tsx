import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { type ComponentType, useState } from "react";
import { Banner } from "@/components/Banner";
import { Screen } from "@/components/screen/Screen";
import { joinDetails } from "@/lib/text";
import { useMemberQuotations } from "../../hooks/useMemberQuotations";
import { STATE_LABELS } from "../../lib/states";
import { QuotationNotFound } from "../QuotationNotFound";
import { type QuotationTab, QuotationTabs } from "../QuotationTabs";
import { QueryFallback } from "./QueryFallback";
import { ReadOnlyQuotation } from "./ReadOnlyQuotation";

interface MemberQuotationScreenProps {
  memberId: string;
  quotationId: string;
  EngagementPanel: ComponentType<{ quotationId: string }>;
}

export function MemberQuotationScreen({
  memberId,
  quotationId,
  EngagementPanel,
}: MemberQuotationScreenProps) {
  const query = useMemberQuotations(memberId);
  const [tab, setTab] = useState<QuotationTab>("details");
  if (!query.data) {
    return (
      <Screen title="Quotation">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { member, quotations, customerById } = query.data;
  const quotation = quotations.find(({ id }) => id === quotationId);
  if (!quotation) return <QuotationNotFound />;

  return (
    <Screen
      title={quotation.number}
      subtitle={joinDetails([member?.name, STATE_LABELS[quotation.state]])}
      controls={quotation.state !== "draft" && <QuotationTabs tab={tab} onChange={setTab} />}
    >
      {tab === "engagement" ? (
        <EngagementPanel quotationId={quotationId} />
      ) : (
        <ReadOnlyQuotation
          content={quotation}
          customer={customerById.get(quotation.customerId ?? "")}
          notice={
            <Banner
              icon={LockSimpleIcon}
              title="Read-only."
              message="Only its owner can edit it, from their Quotations tab."
            />
          }
        />
      )}
    </Screen>
  );
}
