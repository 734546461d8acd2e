import { ModalSheet } from "@/components/sheet/ModalSheet";
import { CustomerSheet } from "@/features/customers/components/CustomerSheet";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useEditedContent } from "../../hooks/useEditedContent";
import { type EditorSheet, useEditor } from "../../hooks/useEditor";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { AddProductsSheet } from "./AddProductsSheet";
import { CustomItemSheet } from "./CustomItemSheet";
import { DiscountSheet } from "./DiscountSheet";
import { EditorMenu } from "./EditorMenu";
import { EditorTotals } from "./EditorTotals";
import { ItemSheet } from "./ItemSheet";
import { PriceChangesSheet } from "./PriceChangesSheet";
import { RoomSheet } from "./RoomSheet";
import { TermsSheet } from "./TermsSheet";
import { ValiditySheet } from "./ValiditySheet";

function EditorCustomerSheet() {
  const { quotationId, closeSheet } = useEditor();
  const { editContent } = useQuotationActions();
  const customerId = useEditedContent(quotationId, (content) => content.customerId);
  const otherQuotations = useDocuments("quotations").filter(
    (quotation) => quotation.customerId === customerId && quotation.id !== quotationId,
  );
  return (
    <CustomerSheet
      customer={useDocument("customers", customerId)}
      otherQuotationCount={otherQuotations.length}
      onSelect={({ id }) => editContent(quotationId, (content) => ({ ...content, customerId: id }))}
      onClose={closeSheet}
    />
  );
}

interface EditorSheetsProps {
  sheet: EditorSheet;
  onShowDetails: () => void;
}

export function EditorSheets({ sheet, onShowDetails }: EditorSheetsProps) {
  const { closeSheet } = useEditor();
  switch (sheet.kind) {
    case "menu":
      return <EditorMenu onShowDetails={onShowDetails} />;
    case "customer":
      return <EditorCustomerSheet />;
    case "products":
      return <AddProductsSheet />;
    case "customItem":
      return <CustomItemSheet />;
    case "item":
      return <ItemSheet itemId={sheet.itemId} />;
    case "room":
      return <RoomSheet room={sheet.room} />;
    case "discount":
      return <DiscountSheet />;
    case "validity":
      return <ValiditySheet />;
    case "terms":
      return <TermsSheet />;
    case "prices":
      return <PriceChangesSheet />;
    case "totals":
      return (
        <ModalSheet title="Totals" onClose={closeSheet}>
          <EditorTotals />
        </ModalSheet>
      );
  }
}
