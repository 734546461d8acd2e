import type { Product } from "@/api/types";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { getClientImageUrls } from "@/features/catalog/lib/specs";
import { usePdfExport } from "@/features/pdf/hooks/usePdfExport";
import { createPdfFileName } from "@/features/pdf/lib/fileName";
import { renderLookbookHtml } from "@/features/pdf/lib/lookbookHtml";
import { useCompany } from "@/features/sync/hooks/useCompany";

export function useExportLookbookPdf(): (products: readonly Product[]) => Promise<void> {
  const exportPdf = usePdfExport();
  const company = useCompany();
  const member = useCurrentUser();

  return (products) =>
    exportPdf({
      fileName: createPdfFileName(["Look-book", company?.name]),
      imageUrls: products.map((product) => getClientImageUrls(product)[0]),
      imageSize: "medium",
      renderHtml: (assets) => renderLookbookHtml({ products, company, member }, assets),
    });
}
