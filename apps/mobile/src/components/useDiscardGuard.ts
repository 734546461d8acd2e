import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { navigateBack } from "@/lib/navigation";

/**
 * Asks before the screen closes, by any button or gesture, while `hasChanges` is true.
 * Returns a function that closes it without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isLeavingRef.current ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "They have not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingRef.current = true;
    navigateBack();
  };
}
