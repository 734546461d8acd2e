import { router } from "expo-router";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { showToast } from "@/components/overlay/toasts";
import { useExportQuotationPdf } from "@/features/pdf/hooks/useExportQuotationPdf";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { navigateBack } from "@/lib/navigation";
import { useDevice } from "@/services";
import type { ManualState } from "../lib/states";
import { getEditedContent } from "../lib/workingCopy";
import { useEditor } from "./useEditor";
import { useEditorChecks } from "./useEditorChecks";
import { useQuotationActions } from "./useQuotationActions";

/** What the editor's footer and menu do, each with its questions and its toast. */
export function useEditorCommands() {
  const { quotationId } = useEditor();
  const workspace = useWorkspace();
  const actions = useQuotationActions();
  const checks = useEditorChecks();
  const { haptics } = useDevice();
  const exportQuotationPdf = useExportQuotationPdf();

  async function shareLink(): Promise<void> {
    if (await checks.checkReady()) router.navigate(`/sheet/send/${quotationId}`);
  }

  async function markAs(state: ManualState): Promise<void> {
    if (!(await checks.checkCompleteAndSaved())) return;
    await actions.changeState(quotationId, state);
    haptics.playSuccess();
    showToast({ message: `Marked as ${state}`, tone: "success" });
  }

  /** Leaving the draft state cannot be undone, so a draft asks first. */
  async function confirmAndMarkAs(state: ManualState): Promise<void> {
    const quotation = workspace.getDocument("quotations", quotationId);
    if (quotation?.state === "draft") {
      if (!(await checks.checkCompleteAndSaved())) return;
      const isConfirmed = await requestConfirmation({
        title: `Mark as ${state}?`,
        message: "It will no longer be a draft, so it can't be deleted. You can still edit it.",
        confirmLabel: `Mark as ${state}`,
      });
      if (!isConfirmed) return;
    }
    await markAs(state);
  }

  async function exportPdf(): Promise<void> {
    if (!(await checks.checkReady())) return;
    const quotation = workspace.getDocument("quotations", quotationId);
    if (!quotation?.customerId) return;
    await exportQuotationPdf(quotation, workspace.getDocument("customers", quotation.customerId));
    if (quotation.state !== "draft") return;
    const isSent = await requestConfirmation({
      title: "Did you send the PDF?",
      message: "Mark the quotation as sent to count it in your pipeline.",
      confirmLabel: "Mark as sent",
      cancelLabel: "Keep as draft",
    });
    if (isSent) await markAs("sent");
  }

  async function duplicate(): Promise<void> {
    const content = getEditedContent(workspace, quotationId);
    if (!content) return;
    const draft = await actions.copyToDraft(content);
    router.push(`/quotation/${draft.id}`);
    showToast({ message: `Copied to ${draft.number}`, tone: "success" });
  }

  async function discardChanges(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Discard your changes?",
      message: "The quotation goes back to the version that you last saved.",
      confirmLabel: "Discard changes",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (isConfirmed) await actions.discardWorkingCopy(quotationId);
  }

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this draft?",
      message: "It will be removed from all your devices. This can't be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await actions.deleteDraft(quotationId);
    showToast({ message: "Draft deleted" });
  }

  return {
    shareLink,
    exportPdf,
    duplicate,
    discardChanges,
    deleteDraft,
    markAs: confirmAndMarkAs,
    saveChanges: checks.checkAndSave,
  };
}
