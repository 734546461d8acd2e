import { useRef, useState } from "react";
import { useDialogStore } from "@/components/overlay/dialogs";
import { showErrorToast } from "@/components/overlay/toasts";

export type PressAction = () => unknown;

/**
 * Runs `action` on a press. While its promise is pending further presses are ignored, and a
 * rejection is shown as a toast.
 */
export function usePressAction(action: PressAction | undefined) {
  const [isPending, setIsPending] = useState(false);
  // State is too late for a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  // An action that waits for the member's answer is not loading.
  const isWaitingForDialog = useDialogStore(({ dialog }) => isPending && dialog !== null);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    try {
      const result = action?.();
      if (result instanceof Promise) {
        isPendingRef.current = true;
        setIsPending(true);
        await result;
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { handlePress, isPending: isPending && !isWaitingForDialog };
}
