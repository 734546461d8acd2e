import { useEffect, useId } from "react";
import { create } from "zustand";
import { DialogView } from "@/components/overlay/DialogView";
import { useDialogStore } from "@/components/overlay/dialogs";
import { ToastView } from "@/components/overlay/ToastView";
import { useToastStore } from "@/components/overlay/toasts";

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Renders the toast and the dialog. A native modal covers the root view, so the root and every
 * sheet mount a host, and only the topmost one renders.
 */
export function OverlayHost({ isRoot = false }: { isRoot?: boolean }) {
  const hostId = useId();
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const toast = useToastStore((state) => state.toast);
  const dialog = useDialogStore((state) => state.dialog);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({
      hostIds: isRoot ? [hostId, ...hostIds] : [...hostIds, hostId],
    }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId, isRoot]);

  if (!isTopmost) {
    return null;
  }
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {dialog && <DialogView dialog={dialog} />}
    </>
  );
}
