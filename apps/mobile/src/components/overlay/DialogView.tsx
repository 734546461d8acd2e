import { useEffect } from "react";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/Button";
import { closeDialog, type Dialog } from "@/components/overlay/dialogs";
import { Text } from "@/components/Text";
import { FLOATING_SHADOW } from "@/lib/theme";
import { useDevice } from "@/services";

export function DialogView({ dialog }: { dialog: Dialog }) {
  const { backButton } = useDevice();
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = dialog;

  useEffect(() => {
    Keyboard.dismiss();
    return backButton.intercept(() => closeDialog(false));
  }, [backButton]);

  return (
    <View
      role="alertdialog"
      aria-label={title}
      aria-modal
      // React Native's View does not pass aria-modal on to VoiceOver.
      accessibilityViewIsModal
      onAccessibilityEscape={() => closeDialog(false)}
      className="absolute inset-0 items-center justify-center bg-black/60 p-6"
    >
      <View
        className="w-full max-w-sm rounded-[28px] border border-gray-5 bg-background p-5"
        style={FLOATING_SHADOW}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="secondary" className="mt-2">
          {message}
        </Text>
        <View className="mt-5 gap-2">
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => closeDialog(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog(false)} />
          )}
        </View>
      </View>
    </View>
  );
}
