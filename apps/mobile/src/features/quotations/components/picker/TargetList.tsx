import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { type ReactNode, useState } from "react";
import type { Quotation } from "@/api/types";
import { RowGroup } from "@/components/Card";
import { RadioRow } from "@/components/RadioRow";
import { Row } from "@/components/Row";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatRelativeTime } from "@/lib/dates";
import { formatCount } from "@/lib/money";
import { formatQuantity, joinDetails } from "@/lib/text";
import { useEditedContent } from "../../hooks/useEditedContent";
import { getProductQty } from "../../lib/itemEdits";
import { NO_CUSTOMER_LABEL } from "../../lib/listing";

const MORE_ROW_COUNT = 20;

interface SelectionProps {
  productId: string;
  selectedId: string | null;
  onSelect: (quotationId: string) => void;
}

function TargetRow({
  quotation,
  productId,
  selectedId,
  onSelect,
}: SelectionProps & { quotation: Quotation }) {
  const now = useWorkspace().getNow();
  const { customerId, items } = useEditedContent(quotation.id, (content) => content);
  const customer = useDocument("customers", customerId);
  const productQty = getProductQty(items, productId);
  const details =
    productQty > 0
      ? [`has ${formatCount(productQty)} of this light`]
      : [formatQuantity(items.length, "item"), formatRelativeTime(quotation.updatedAt, now)];
  return (
    <RadioRow
      title={customer?.name ?? NO_CUSTOMER_LABEL}
      description={joinDetails([quotation.number, ...details])}
      isSelected={quotation.id === selectedId}
      onSelect={() => onSelect(quotation.id)}
    />
  );
}

interface TargetListProps extends SelectionProps {
  quotations: readonly Quotation[];
  initialRowCount: number;
  /** A last row. */
  children?: ReactNode;
}

export function TargetList({
  quotations,
  initialRowCount,
  children,
  ...selection
}: TargetListProps) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const hiddenCount = quotations.length - rowCount;
  return (
    <RowGroup>
      {quotations.slice(0, rowCount).map((quotation) => (
        <TargetRow key={quotation.id} quotation={quotation} {...selection} />
      ))}
      {hiddenCount > 0 && (
        <Row
          title={`Show ${Math.min(hiddenCount, MORE_ROW_COUNT)} more`}
          icon={CaretDownIcon}
          tone="secondary"
          onPress={() => setRowCount(rowCount + MORE_ROW_COUNT)}
        />
      )}
      {children}
    </RowGroup>
  );
}
