import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { showToast } from "@/components/overlay/toasts";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useCompany } from "@/features/sync/hooks/useCompany";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useLiveForm } from "../../hooks/useLiveForm";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { termsFormSchema } from "../../lib/forms";

export function TermsSheet() {
  const { quotationId, closeSheet } = useEditor();
  const { editContent } = useQuotationActions();
  const terms = useEditedContent(quotationId, (content) => content.terms);
  const companyTerms = useCompany()?.defaultTerms.trim() ?? "";
  const saveTerms = (changes: { terms?: string }) =>
    editContent(quotationId, (content) => ({ ...content, ...changes }));
  const { form, confirmClose } = useLiveForm(termsFormSchema, { terms }, saveTerms);

  function applyCompanyTerms(): void {
    form.setValue("terms", companyTerms, { shouldValidate: true });
    function undo(): Promise<void> {
      form.setValue("terms", terms);
      // The toast can outlive the form.
      return saveTerms({ terms });
    }
    showToast({ message: "Company terms restored", actions: [{ label: "Undo", onPress: undo }] });
  }

  return (
    <ModalSheet
      title="Terms"
      onClose={closeSheet}
      confirmClose={confirmClose}
      footer={<Button label="Done" onPress={form.handleSubmit(closeSheet)} />}
    >
      <FormField
        control={form.control}
        name="terms"
        label="Terms for this quotation"
        placeholder="Payment, delivery and warranty"
        multiline
        numberOfLines={9}
      />
      {companyTerms !== "" && companyTerms !== terms.trim() && (
        <Button label="Use company terms" variant="text" size="small" onPress={applyCompanyTerms} />
      )}
    </ModalSheet>
  );
}
