import { useIsFocused } from "expo-router";
import { type ReactNode, useContext } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { closeDialog } from "@/components/overlay/dialogs";
import { ThemeScope } from "@/components/ThemeScope";
import { ColorSchemeContext } from "@/lib/theme";

interface FullScreenModalProps {
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent native modal, which needs its own gesture root and colour variables. */
export function FullScreenModal({ onRequestClose, children }: FullScreenModalProps) {
  const scheme = useContext(ColorSchemeContext);
  // A modal would otherwise stay above a screen that a toast or a link pushes.
  const isFocused = useIsFocused();

  function handleRequestClose(): void {
    const wasDialogOpen = closeDialog(false);
    if (!wasDialogOpen) {
      onRequestClose();
    }
  }

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleRequestClose}
    >
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme}>{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
