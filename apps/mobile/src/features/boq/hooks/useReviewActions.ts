import { useMemo } from "react";
import { showErrorToast, showToast } from "@/components/overlay/toasts";
import { useDevice } from "@/services";
import { insertElement } from "../lib/draft";
import { createAddedRow, type ReviewRow } from "../lib/reviewRows";
import { useBoqDraft } from "./useBoqDraft";

/** Edits the review. Each edit is stored at once, and a failure to store it shows a toast. */
export function useReviewActions(quotationId: string) {
  const device = useDevice();
  const { updateDraft } = useBoqDraft(quotationId);

  return useMemo(() => {
    function updateRows(update: (rows: readonly ReviewRow[]) => ReviewRow[]): Promise<void> {
      return updateDraft(({ rows }) => ({ rows: rows && update(rows) })).catch(showErrorToast);
    }

    function updateRow(id: string, changes: Partial<ReviewRow>): Promise<void> {
      return updateRows((rows) =>
        rows.map((row) => (row.id === id ? { ...row, ...changes } : row)),
      );
    }

    async function removeRow(row: ReviewRow, index: number): Promise<void> {
      const omitRow = (rows: readonly ReviewRow[]) => rows.filter(({ id }) => id !== row.id);
      await updateRows(omitRow);
      const restoreRow = () => updateRows((rows) => insertElement(omitRow(rows), index, row));
      showToast({ message: "Row removed", actions: [{ label: "Undo", onPress: restoreRow }] });
    }

    return {
      setQuantity: (id: string, qty: number) => updateRow(id, { qty, isQtyDoubtful: false }),
      setProduct: (id: string, productId: string) =>
        updateRow(id, { productId, isCustom: false, isProductDoubtful: false }),
      keepAsCustom: (id: string) =>
        updateRow(id, { productId: null, isCustom: true, isProductDoubtful: false }),
      confirmRow: (id: string) => updateRow(id, { isProductDoubtful: false, isQtyDoubtful: false }),
      addRow: (productId: string) =>
        updateRows((rows) => [...rows, createAddedRow(device.createUuid(), productId)]),
      removeRow,
    };
  }, [device, updateDraft]);
}

export type ReviewActions = ReturnType<typeof useReviewActions>;
