import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { hideToast, showErrorToast, type Toast, useToastStore } from "@/components/overlay/toasts";
import { Text } from "@/components/Text";
import { FLOATING_SHADOW } from "@/lib/theme";

const ICONS = { success: CheckCircleIcon, error: WarningCircleIcon, info: InfoIcon };
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6500;
/** Clears the tab bar and a screen's or sheet's footer. */
const BOTTOM_OFFSET = 92;

async function runAction(action: () => unknown): Promise<void> {
  hideToast();
  try {
    await action();
  } catch (error) {
    showErrorToast(error);
  }
}

export function ToastView({ toast }: { toast: Toast }) {
  const insets = useSafeAreaInsets();
  const extraOffset = useToastStore((state) => state.extraOffset);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.actions || toast.tone === "error" ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      style={{
        position: "absolute",
        left: 16,
        right: 16,
        bottom: insets.bottom + BOTTOM_OFFSET + extraOffset,
      }}
    >
      <View
        role="status"
        className="min-h-12 flex-row items-center rounded-2xl bg-gray-12 pr-1.5 pl-3.5"
        style={FLOATING_SHADOW}
      >
        <Icon source={ICONS[toast.tone ?? "success"]} tone="inverse" weight="fill" />
        <Text
          weight="medium"
          tone="inverse"
          numberOfLines={3}
          className="flex-1 px-2.5 py-2.5"
          style={{ fontSize: 14, lineHeight: 19 }}
        >
          {toast.message}
        </Text>
        {toast.actions?.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            aria-label={action.label}
            onPress={() => runAction(action.onPress)}
            className="min-h-11 justify-center px-2.5 active:opacity-60"
          >
            <Text weight="bold" tone="inverse" className="underline" style={{ fontSize: 14 }}>
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </KeyboardStickyView>
  );
}
