import { router } from "expo-router";
import { type ComponentType, memo, type ReactNode } from "react";
import type { Quotation } from "@/api/types";
import { CardSegment } from "@/components/Card";
import { useDocumentSelector } from "@/features/sync/hooks/useDocument";
import { useIsPending } from "@/features/sync/hooks/useIsPending";
import { useHasWorkingCopy } from "../../hooks/useEditedContent";
import { describeActivity, hasCurrentResponse } from "../../lib/listing";
import { QuotationRow } from "./QuotationRow";

/** Shows the client's live status, or `children` when there is none. */
export type LiveActivityComponent = ComponentType<{ quotationId: string; children: ReactNode }>;

interface OwnQuotationRowProps {
  quotation: Quotation;
  now: Date;
  isFirst: boolean;
  isLast: boolean;
  LiveActivity: LiveActivityComponent;
}

export const OwnQuotationRow = memo(function OwnQuotationRow({
  quotation,
  now,
  isFirst,
  isLast,
  LiveActivity,
}: OwnQuotationRowProps) {
  const { id, customerId } = quotation;
  const customerName = useDocumentSelector("customers", customerId, (customer) => customer?.name);
  const hasWorkingCopy = useHasWorkingCopy(id);
  const isPending = useIsPending("quotations", id);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <QuotationRow
        quotation={quotation}
        customerName={customerName}
        activity={hasWorkingCopy ? "Unsaved changes" : describeActivity(quotation, now)}
        isHighlighted={hasWorkingCopy || hasCurrentResponse(quotation)}
        isPending={isPending}
        renderActivity={(activity) => <LiveActivity quotationId={id}>{activity}</LiveActivity>}
        onPress={() => router.navigate(`/quotation/${id}`)}
      />
    </CardSegment>
  );
});
