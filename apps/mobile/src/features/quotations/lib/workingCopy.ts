import type { Workspace } from "@/features/sync/lib/workspace";
import type { QuotationContent } from "./content";

/** The unsaved edits of a quotation that has left the draft state. Stored on this device only. */
export interface WorkingCopy {
  /** The quotation's version at the first edit, from which the server detects a conflict. */
  version: number;
  content: QuotationContent;
}

export function getWorkingCopyKey(quotationId: string): string {
  return `workingCopy/${quotationId}`;
}

export function getWorkingCopy(workspace: Workspace, quotationId: string): WorkingCopy | undefined {
  return workspace.getLocalValue<WorkingCopy>(getWorkingCopyKey(quotationId));
}

/** Returns the content that the editor shows: the working copy if any, else the saved quotation. */
export function getEditedContent(
  workspace: Workspace,
  quotationId: string,
): QuotationContent | undefined {
  return (
    getWorkingCopy(workspace, quotationId)?.content ??
    workspace.getDocument("quotations", quotationId)
  );
}
