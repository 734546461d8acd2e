import { useState } from "react";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { showToast } from "@/components/overlay/toasts";
import { SwitchRow } from "@/components/SwitchRow";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { formatRupeesShort } from "@/lib/money";
import { formatQuantity, joinDetails } from "@/lib/text";
import { useCatalogPrices } from "../../hooks/useCatalogPrices";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { findPriceChanges, type PriceChange, resolvePriceChanges } from "../../lib/catalogPrices";

function describePriceChange({ item, catalogPrice, isOverridden }: PriceChange): string {
  const prices = `${formatRupeesShort(item.unitPrice)} → ${formatRupeesShort(catalogPrice)}`;
  return joinDetails([prices, item.room, isOverridden && "you set this price"]);
}

export function PriceChangesSheet() {
  const { quotationId, closeSheet } = useEditor();
  const { editItems } = useQuotationActions();
  const catalogPrices = useCatalogPrices();
  const items = useEditedContent(quotationId, (content) => content.items);
  const [changes] = useState(() => findPriceChanges(items, catalogPrices));
  const [acceptedIds, setAcceptedIds] = useState(() =>
    changes.filter((change) => !change.isOverridden).map(({ item }) => item.id),
  );

  function setIsAccepted(itemId: string, isAccepted: boolean): void {
    setAcceptedIds((ids) => (isAccepted ? [...ids, itemId] : ids.filter((id) => id !== itemId)));
  }

  async function acceptPrices(itemIds: string[]): Promise<void> {
    await editItems(quotationId, (current) =>
      resolvePriceChanges(current, changes, new Set(itemIds)),
    );
    closeSheet();
    if (itemIds.length > 0) {
      showToast({ message: `Updated ${formatQuantity(itemIds.length, "price")}`, tone: "success" });
    }
  }

  return (
    <ModalSheet
      title="New catalog prices"
      subtitle="Choose the items to update"
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={`Update ${formatQuantity(acceptedIds.length, "price")}`}
            disabled={acceptedIds.length === 0}
            onPress={() => acceptPrices(acceptedIds)}
          />
          <Button label="Keep my prices" variant="secondary" onPress={() => acceptPrices([])} />
        </>
      }
    >
      <RowGroup>
        {changes.map((change) => (
          <SwitchRow
            key={change.item.id}
            title={change.item.nameSnapshot}
            description={describePriceChange(change)}
            value={acceptedIds.includes(change.item.id)}
            onChange={(isAccepted) => setIsAccepted(change.item.id, isAccepted)}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
