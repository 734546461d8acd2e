import { requestConfirmation } from "@/components/overlay/dialogs";
import { showToast } from "@/components/overlay/toasts";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatQuantity } from "@/lib/text";
import type { QuotationContent } from "../lib/content";
import { findMissingPart, listUnpricedItems, type MissingPart } from "../lib/readiness";
import { getEditedContent, getWorkingCopy } from "../lib/workingCopy";
import { useEditor } from "./useEditor";
import { useQuotationActions } from "./useQuotationActions";

const MISSING_PART_PROMPTS = {
  items: {
    title: "Add an item first",
    message: "This quotation has no items yet.",
    confirmLabel: "Add item",
    sheet: "products",
  },
  customer: {
    title: "Add a customer first",
    message: "This quotation has no customer yet.",
    confirmLabel: "Add customer",
    sheet: "customer",
  },
  itemsAndCustomer: {
    title: "Add an item first",
    message: "This quotation has no items and no customer yet.",
    confirmLabel: "Add item",
    sheet: "products",
  },
} as const satisfies Record<MissingPart, unknown>;

export function getSaveLabel(hasLink: boolean): string {
  return hasLink ? "Save and update link" : "Save changes";
}

/** The questions that precede an action. Each resolves to whether the action may go on. */
export function useEditorChecks() {
  const { quotationId, openSheet } = useEditor();
  const workspace = useWorkspace();
  const actions = useQuotationActions();

  const hasLink = () => Boolean(workspace.getDocument("quotations", quotationId)?.shareToken);

  async function checkComplete(content: QuotationContent): Promise<boolean> {
    const missingPart = findMissingPart(content);
    if (!missingPart) return true;
    const { sheet, ...prompt } = MISSING_PART_PROMPTS[missingPart];
    if (await requestConfirmation({ ...prompt, cancelLabel: "Not now" })) {
      openSheet({ kind: sheet });
    }
    return false;
  }

  async function checkPrices({ items }: QuotationContent): Promise<boolean> {
    const [firstItem, ...otherItems] = listUnpricedItems(items);
    if (!firstItem) return true;
    const others = otherItems.length > 0 && formatQuantity(otherItems.length, "other item");
    const isConfirmed = await requestConfirmation({
      title: others ? "Some items have no price" : "An item has no price",
      message: `The client will see ₹0.00 for ${firstItem.nameSnapshot}${others ? ` and ${others}` : ""}.`,
      confirmLabel: "Continue anyway",
      cancelLabel: "Set price",
    });
    if (!isConfirmed) openSheet({ kind: "item", itemId: firstItem.id });
    return isConfirmed;
  }

  async function checkContent(): Promise<boolean> {
    const content = getEditedContent(workspace, quotationId);
    return content !== undefined && (await checkComplete(content)) && checkPrices(content);
  }

  async function saveWorkingCopy(): Promise<void> {
    await actions.saveWorkingCopy(quotationId);
    const linkMessage = workspace.isOnline()
      ? "Saved. The link now shows your changes."
      : "Saved. The link updates when you're back online.";
    showToast({ message: hasLink() ? linkMessage : "Changes saved", tone: "success" });
  }

  async function checkSaved(): Promise<boolean> {
    if (!getWorkingCopy(workspace, quotationId)) return true;
    const isConfirmed = await requestConfirmation({
      title: "Save your changes first?",
      message: "Your latest changes are only on this phone until you save them.",
      confirmLabel: getSaveLabel(hasLink()),
    });
    if (isConfirmed) await saveWorkingCopy();
    return isConfirmed;
  }

  return {
    /** Resolves to true when the quotation is complete and saved. */
    async checkReady(): Promise<boolean> {
      return (await checkContent()) && checkSaved();
    },
    /** Like `checkReady`, for an action that shows the client nothing. */
    async checkCompleteAndSaved(): Promise<boolean> {
      const content = getEditedContent(workspace, quotationId);
      return content !== undefined && (await checkComplete(content)) && checkSaved();
    },
    async checkAndSave(): Promise<void> {
      if (await checkContent()) await saveWorkingCopy();
    },
  };
}
