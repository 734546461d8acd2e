import { useState } from "react";
import { View } from "react-native";
import type { Product } from "@/api/types";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { showToast } from "@/components/overlay/toasts";
import { RadioRow } from "@/components/RadioRow";
import { Section } from "@/components/Section";
import { Stepper } from "@/components/Stepper";
import { Sheet } from "@/components/sheet/Sheet";
import { Text } from "@/components/Text";
import { getClientImageUrls } from "@/features/catalog/lib/specs";
import { MediaImage } from "@/features/media/components/MediaImage";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatCount, formatRupeesShort } from "@/lib/money";
import { navigateBack, navigateFromSheet } from "@/lib/navigation";
import { useAddProduct } from "../../hooks/useAddProduct";
import { useLastRoom } from "../../hooks/useLastRoom";
import { useOncePerFocus } from "../../hooks/useOncePerFocus";
import { describeAddition, findRecentDraft, listTargets } from "../../lib/targets";
import { calculateLineTotal } from "../../lib/totals";
import { RoomPicker } from "../RoomPicker";
import { TargetList } from "./TargetList";

const TITLE = "Add to quotation";

interface ProductHeaderProps {
  product: Product;
  qty: number;
  onChangeQty: (qty: number) => void;
}

function ProductHeader({ product, qty, onChangeQty }: ProductHeaderProps) {
  return (
    <View className="flex-row items-center gap-3">
      <MediaImage
        url={getClientImageUrls(product)[0]}
        size="thumbnail"
        className="h-12 w-12 rounded-xl"
      />
      <View className="flex-1">
        <Text role="heading" weight="semibold" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="caption" tone="secondary" tabular>
          {product.price > 0 ? `${formatRupeesShort(product.price)} each` : "No price yet"}
        </Text>
      </View>
      <Stepper label="Quantity" value={qty} onChange={onChangeQty} />
    </View>
  );
}

function AddProductForm({ product }: { product: Product }) {
  const workspace = useWorkspace();
  const addProduct = useAddProduct();
  const runOnce = useOncePerFocus();
  const { getRooms, getLastRoom } = useLastRoom();
  // Read once, so that a sync does not move a row under the member's thumb.
  const [{ drafts, sentQuotations }] = useState(() =>
    listTargets(workspace.getDocuments("quotations")),
  );
  const [targetId, setTargetId] = useState(
    () => findRecentDraft(drafts, workspace.getNow())?.id ?? null,
  );
  const [qty, setQty] = useState(1);
  const [chosenRoom, setChosenRoom] = useState<string | null>(null);
  const room = chosenRoom ?? getLastRoom(targetId);

  async function addToTarget(): Promise<void> {
    const { quotationId, undo } = await addProduct({ quotationId: targetId, product, qty, room });
    navigateBack();
    showToast({
      message: describeAddition(workspace, quotationId, qty),
      tone: "success",
      actions: [
        { label: "Undo", onPress: undo },
        { label: "View", onPress: () => navigateFromSheet(`/quotation/${quotationId}`) },
      ],
    });
  }

  const selection = { productId: product.id, selectedId: targetId, onSelect: setTargetId };
  const amount = calculateLineTotal({ qty, unitPrice: product.price, discountPct: 0, gstRate: 0 });
  return (
    <Sheet
      title={TITLE}
      header={<ProductHeader product={product} qty={qty} onChangeQty={setQty} />}
      footer={
        <View className="gap-3 pt-1">
          <Section title="Room (optional)">
            <RoomPicker
              key={targetId}
              rooms={getRooms(targetId)}
              value={room}
              onChange={setChosenRoom}
            />
          </Section>
          <Button
            label={`Add ${formatCount(qty)} · ${formatRupeesShort(amount)}`}
            onPress={() => runOnce(addToTarget)}
          />
        </View>
      }
    >
      <Section title="Add to">
        <TargetList quotations={drafts} initialRowCount={3} {...selection}>
          <RadioRow
            title="New quotation"
            description={targetId === null ? "You can add the customer later" : undefined}
            isSelected={targetId === null}
            onSelect={() => setTargetId(null)}
          />
        </TargetList>
      </Section>
      {sentQuotations.length > 0 && (
        <Section title="Already sent" footnote="The client sees the change only after you save it.">
          <TargetList quotations={sentQuotations} initialRowCount={2} {...selection} />
        </Section>
      )}
    </Sheet>
  );
}

export function AddToQuotationSheet({ productId }: { productId: string | undefined }) {
  const product = useDocument("products", productId);
  if (product) return <AddProductForm product={product} />;
  return (
    <Sheet title={TITLE}>
      <EmptyState title="Light not found" message="It is no longer in the catalog." />
    </Sheet>
  );
}
