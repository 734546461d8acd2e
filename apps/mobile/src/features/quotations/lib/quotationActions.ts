import { UserFacingError } from "@/api/errors";
import type { Quotation, QuoteItem, User } from "@/api/types";
import type { Workspace } from "@/features/sync/lib/workspace";
import { type CalendarDate, DEFAULT_TIME_ZONE, getCalendarDate } from "@/lib/dates";
import {
  applyContent,
  type ContentEdit,
  getContent,
  isSameContent,
  type QuotationContent,
} from "./content";
import { buildDraft, getDefaultContent } from "./drafts";
import { appendItems } from "./itemEdits";
import { createQuotationNumber } from "./numbering";
import { findMissingPart } from "./readiness";
import type { ManualState } from "./states";
import { getWorkingCopy, getWorkingCopyKey, type WorkingCopy } from "./workingCopy";

interface ActionContext {
  workspace: Workspace;
  user: Pick<User, "id" | "quotePrefix">;
  createUuid: () => string;
}

export function getToday(workspace: Workspace): CalendarDate {
  return getCalendarDate(workspace.getNow(), workspace.getCompany()?.timeZone ?? DEFAULT_TIME_ZONE);
}

/** Every write to a quotation. Each resolves once it is on disk, and changes nothing on failure. */
export function createQuotationActions({ workspace, user, createUuid }: ActionContext) {
  function getNextNumber(today: CalendarDate): string {
    const quotations = [
      ...workspace.getDocuments("quotations"),
      ...workspace.getDeletedDocuments("quotations"),
    ];
    const year = Number(today.slice(0, "YYYY".length));
    return createQuotationNumber(
      quotations.map(({ number }) => number),
      user.quotePrefix,
      year,
    );
  }

  /** Creates a draft with the company's terms and validity, except where `content` overrides. */
  function createDraft(content: Partial<QuotationContent> = {}): Promise<Quotation> {
    const id = createUuid();
    // The callback runs after all earlier writes, so concurrent calls get different numbers.
    return workspace.upsertDocument("quotations", id, () => {
      const today = getToday(workspace);
      const createdAt = workspace.createTimestamp();
      return buildDraft(
        { id, ownerId: user.id, number: getNextNumber(today), createdAt },
        {
          ...getDefaultContent(workspace.getCompany(), today),
          ...content,
          items: appendItems([], content.items ?? []),
        },
      );
    });
  }

  /** Creates a draft from `source`, with a fresh validity date. */
  function copyToDraft(source: QuotationContent): Promise<Quotation> {
    const { customerId, items, quoteDiscountPct, terms } = source;
    const customer = customerId ? workspace.getDocument("customers", customerId) : undefined;
    return createDraft({
      customerId: customer?.id ?? null,
      items: items.map((item) => ({ ...item, id: createUuid() })),
      quoteDiscountPct,
      terms,
    });
  }

  function editWorkingCopy(quotationId: string, edit: ContentEdit): Promise<void> {
    return workspace.setLocalValue<WorkingCopy>(getWorkingCopyKey(quotationId), (previous) => {
      const saved = workspace.getDocument("quotations", quotationId);
      if (!saved) throw new UserFacingError("This quotation is no longer on this phone.");
      const content = edit(previous?.content ?? getContent(saved));
      if (isSameContent(content, saved)) return undefined;
      return { version: previous?.version ?? saved.version, content };
    });
  }

  /** Edits a draft in place. Any other quotation is edited in its working copy. */
  async function editContent(quotationId: string, edit: ContentEdit): Promise<void> {
    const isDraft = workspace.getDocument("quotations", quotationId)?.state === "draft";
    if (!isDraft || getWorkingCopy(workspace, quotationId)) {
      return editWorkingCopy(quotationId, edit);
    }
    await workspace.updateDocument("quotations", quotationId, (previous) =>
      applyContent(previous, edit(getContent(previous))),
    );
  }

  function editItems(
    quotationId: string,
    edit: (items: readonly QuoteItem[]) => QuoteItem[],
  ): Promise<void> {
    return editContent(quotationId, (content) => ({ ...content, items: edit(content.items) }));
  }

  async function saveWorkingCopy(quotationId: string): Promise<void> {
    let savedCopy: WorkingCopy | undefined;
    await workspace.updateDocument("quotations", quotationId, (previous) => {
      savedCopy = getWorkingCopy(workspace, quotationId);
      if (!savedCopy) return previous;
      return { ...applyContent(previous, savedCopy.content), version: savedCopy.version };
    });
    // An edit that was made during the first write stays unsaved.
    await workspace.setLocalValue<WorkingCopy>(getWorkingCopyKey(quotationId), (current) =>
      current === savedCopy ? undefined : current,
    );
  }

  async function changeState(quotationId: string, state: ManualState): Promise<void> {
    await workspace.updateDocument("quotations", quotationId, (previous) => {
      if (findMissingPart(previous)) {
        throw new UserFacingError("This quotation needs a customer and an item first.");
      }
      return { ...previous, state, stateChangedAt: workspace.createTimestamp() };
    });
  }

  async function deleteDraft(quotationId: string): Promise<void> {
    await workspace.updateDocument("quotations", quotationId, (previous) => {
      if (previous.state !== "draft") {
        throw new UserFacingError("This quotation was sent, so mark it as lost instead.");
      }
      return { ...previous, deleted: true };
    });
  }

  return {
    createDraft,
    copyToDraft,
    editContent,
    editItems,
    saveWorkingCopy,
    changeState,
    deleteDraft,
    /** Appends `newItems` in order, without merging. */
    appendItems: (quotationId: string, newItems: readonly QuoteItem[]): Promise<void> =>
      editItems(quotationId, (items) => appendItems(items, newItems)),
    discardWorkingCopy: (quotationId: string): Promise<void> =>
      workspace.setLocalValue(getWorkingCopyKey(quotationId), undefined),
  };
}

export type QuotationActions = ReturnType<typeof createQuotationActions>;
