import { getErrorMessage, isConnectionError } from "@/api/errors";
import type { Customer, Quotation } from "@/api/types";
import { Banner } from "@/components/Banner";
import { EmptyState, ErrorState } from "@/components/EmptyState";
import { Sheet } from "@/components/sheet/Sheet";
import { MessagePreview } from "@/features/sharing/components/MessagePreview";
import { SendOptions } from "@/features/sharing/components/SendOptions";
import { WhatsAppButton } from "@/features/sharing/components/WhatsAppButton";
import { useQuotationLink } from "@/features/sharing/hooks/useQuotationLink";
import { createQuotationMessage } from "@/features/sharing/lib/messages";
import { useCompany } from "@/features/sync/hooks/useCompany";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { DEFAULT_TIME_ZONE, isExpired } from "@/lib/dates";
import { joinDetails } from "@/lib/text";

const TITLE = "Send quotation";

export function SendQuotationSheet({ quotationId }: { quotationId: string }) {
  const quotation = useDocument("quotations", quotationId);
  const customer = useDocument("customers", quotation?.customerId);
  if (!quotation) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          title="Quotation not found"
          message="It may have been deleted or transferred."
        />
      </Sheet>
    );
  }
  if (!customer || quotation.items.length === 0) {
    return (
      <Sheet title={TITLE} subtitle={quotation.number}>
        <EmptyState
          title="Not ready to send"
          message={`Add ${customer ? "an item" : "a customer"} to this quotation first.`}
        />
      </Sheet>
    );
  }
  return <LinkSheet quotation={quotation} customer={customer} />;
}

function LinkSheet({ quotation, customer }: { quotation: Quotation; customer: Customer }) {
  const company = useCompany();
  const workspace = useWorkspace();
  const { link, error, retry } = useQuotationLink(quotation.id);
  const subtitle = joinDetails([quotation.number, customer.name]);

  if (error) {
    const isOffline = isConnectionError(error);
    return (
      <Sheet title={TITLE} subtitle={subtitle}>
        <ErrorState
          isOffline={isOffline}
          message={
            isOffline
              ? "Your quotation is saved. Connect to share its link, or export a PDF now."
              : getErrorMessage(error)
          }
          onRetry={retry}
        />
      </Sheet>
    );
  }

  const message = link
    ? createQuotationMessage({
        customerName: customer.name,
        quotationNumber: quotation.number,
        companyName: company?.name,
        url: link.url,
      })
    : null;
  const timeZone = company?.timeZone ?? DEFAULT_TIME_ZONE;
  return (
    <Sheet
      title={TITLE}
      subtitle={subtitle}
      footer={<WhatsAppButton phone={customer.phone} message={message} />}
    >
      {isExpired(quotation.validUntil, workspace.getNow(), timeZone) && (
        <Banner title="Expired." message="Your client can’t accept it until you extend the date." />
      )}
      <MessagePreview quotation={quotation} message={message} />
      <SendOptions link={link} message={message} />
    </Sheet>
  );
}
