import { FullScreenModal } from "@/components/sheet/FullScreenModal";
import { Sheet, type SheetProps } from "@/components/sheet/Sheet";

/** A sheet that is open for as long as it is mounted. */
export function ModalSheet(props: SheetProps & { onClose: () => void }) {
  async function handleRequestClose(): Promise<void> {
    if (!props.confirmClose || (await props.confirmClose())) {
      props.onClose();
    }
  }

  return (
    <FullScreenModal onRequestClose={handleRequestClose}>
      <Sheet {...props} />
    </FullScreenModal>
  );
}
