import type { Quotation, QuotationState } from "@/api/types";

const RANK_BY_STATE: Record<QuotationState, number> = {
  draft: 0,
  sent: 1,
  viewed: 2,
  won: 3,
  lost: 3,
};

/** Returns the markers in `terms`. Each edit appends one, so content lists its own ancestry. */
export function getMarkers(terms: string): string[] {
  return terms.split(" ").filter(Boolean);
}

/** What the simulated user did, and what each observer saw. */
export class History {
  /** The markers of the edits that the app reported as saved. */
  readonly markersByQuotationId = new Map<string, Set<string>>();
  readonly violations: string[] = [];
  private readonly revertCountById = new Map<string, number>();
  private readonly observedByKey = new Map<
    string,
    { state: QuotationState; backwardCount: number }
  >();

  recordEdit(quotationId: string, marker: string): void {
    const markers = this.markersByQuotationId.get(quotationId) ?? new Set();
    this.markersByQuotationId.set(quotationId, markers.add(marker));
  }

  /** The user gives up the content that they delete. */
  recordDeletion({ id, terms }: Quotation): void {
    for (const marker of getMarkers(terms)) this.markersByQuotationId.get(id)?.delete(marker);
  }

  recordRevert(quotationId: string): void {
    this.revertCountById.set(quotationId, (this.revertCountById.get(quotationId) ?? 0) + 1);
  }

  /** Records a violation if `observer` has seen more backward moves than there were reverts. */
  observeStates(observer: string, quotations: readonly Quotation[]): void {
    for (const { id, state } of quotations) {
      const key = `${observer}/${id}`;
      const previous = this.observedByKey.get(key) ?? { state, backwardCount: 0 };
      const isBackward = RANK_BY_STATE[state] < RANK_BY_STATE[previous.state];
      const backwardCount = previous.backwardCount + Number(isBackward);
      this.observedByKey.set(key, { state, backwardCount });
      if (
        isBackward &&
        (state === "draft" || backwardCount > (this.revertCountById.get(id) ?? 0))
      ) {
        this.violations.push(
          `${observer} saw quotation ${id} move from ${previous.state} to ${state}`,
        );
      }
    }
  }
}
