import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import { useState } from "react";
import type { Product } from "@/api/types";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { showErrorToast, showToast } from "@/components/overlay/toasts";
import { ProductPickerSheet } from "@/features/search/components/ProductPickerSheet";
import { formatCount } from "@/lib/money";
import { formatQuantity } from "@/lib/text";
import { useAddProduct } from "../../hooks/useAddProduct";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useLastRoom } from "../../hooks/useLastRoom";
import { getProductQty } from "../../lib/itemEdits";
import { RoomPicker } from "../RoomPicker";

function AddedQty({ quotationId, productId }: { quotationId: string; productId: string }) {
  const qty = useEditedContent(quotationId, ({ items }) => getProductQty(items, productId));
  return qty > 0 ? (
    <Badge label={`${formatCount(qty)} added`} tone="success" />
  ) : (
    <Icon source={PlusCircleIcon} size={26} tone="accent" />
  );
}

function DoneButton() {
  const { quotationId, closeSheet } = useEditor();
  const itemCount = useEditedContent(quotationId, ({ items }) => items.length);
  const label = itemCount > 0 ? `Done · ${formatQuantity(itemCount, "item")}` : "Done";
  return <Button label={label} onPress={closeSheet} />;
}

/** Stays open, so that each tap adds one more of a product to the selected room. */
export function AddProductsSheet() {
  const { quotationId, closeSheet } = useEditor();
  const addProduct = useAddProduct();
  const { getRooms, getLastRoom } = useLastRoom();
  const [room, setRoom] = useState(() => getLastRoom(quotationId));

  async function addOne(product: Product): Promise<void> {
    const { undo } = await addProduct({ quotationId, product, qty: 1, room });
    showToast({
      message: `Added ${product.name}`,
      tone: "success",
      actions: [{ label: "Undo", onPress: undo }],
    });
  }

  return (
    <ProductPickerSheet
      title="Add items"
      subtitle="Each tap adds one to the selected room"
      header={<RoomPicker rooms={getRooms(quotationId)} value={room} onChange={setRoom} />}
      footer={<DoneButton />}
      renderAccessory={({ id }) => <AddedQty quotationId={quotationId} productId={id} />}
      onSelect={(product) => void addOne(product).catch(showErrorToast)}
      onClose={closeSheet}
    />
  );
}
