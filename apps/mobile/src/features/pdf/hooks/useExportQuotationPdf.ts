import type { Customer, Quotation } from "@/api/types";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { usePdfExport } from "@/features/pdf/hooks/usePdfExport";
import type { Sender } from "@/features/pdf/lib/document";
import { createPdfFileName } from "@/features/pdf/lib/fileName";
import { renderQuotationHtml } from "@/features/pdf/lib/quotationHtml";
import { useCompany } from "@/features/sync/hooks/useCompany";

export function useExportQuotationPdf() {
  const exportPdf = usePdfExport();
  const company = useCompany();
  const currentUser = useCurrentUser();

  /** `member` is the contact that the PDF names. */
  return (
    quotation: Quotation,
    customer: Customer | null | undefined,
    member: Sender["member"] = currentUser,
  ): Promise<void> =>
    exportPdf({
      fileName: createPdfFileName([`Quotation ${quotation.number}`, customer?.name]),
      imageUrls: quotation.items.map((item) => item.imageUrls[0]),
      imageSize: "thumbnail",
      renderHtml: (assets) => renderQuotationHtml({ quotation, customer, company, member }, assets),
    });
}
