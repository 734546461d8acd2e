import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { OverlayHost } from "@/components/overlay/OverlayHost";
import { SheetScrollView } from "@/components/sheet/SheetScrollView";
import { useSheetMotion } from "@/components/sheet/useSheetMotion";
import { Text } from "@/components/Text";
import { navigateBack } from "@/lib/navigation";

export interface SheetProps {
  /** The heading and the accessible name. */
  title: string;
  subtitle?: string;
  /** Replaces the heading and its Close button. */
  header?: ReactNode;
  footer?: ReactNode;
  /**
   * `content` fits its padded, scrolling children. `full` fills the screen and leaves padding and
   * scrolling to them. `cover` is `full` with the handle and Close over the children's photo.
   */
  layout?: "content" | "full" | "cover";
  /** Defaults to leaving the route. */
  onClose?: () => void;
  /** Asked before a drag, the backdrop or Close dismisses the sheet. */
  confirmClose?: () => Promise<boolean>;
  children: ReactNode;
}

/** The body of a route under `sheet/`. Use ModalSheet for a sheet that a screen's state opens. */
export function Sheet({
  title,
  subtitle,
  header,
  footer,
  layout = "content",
  onClose = navigateBack,
  confirmClose,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { dismiss, dragGesture, panelStyle, backdropStyle } = useSheetMotion(onClose, confirmClose);
  const isCover = layout === "cover";
  const close = () => void dismiss();

  const dragArea = (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} className={`px-4 ${isCover ? "absolute inset-x-0 z-10" : ""}`}>
        <View
          className={`my-2 h-[5px] w-10 self-center rounded-full ${isCover ? "bg-white/60" : "bg-gray-7"}`}
        />
        {isCover ? (
          <View className="-mt-2 items-end">
            <IconButton icon={XIcon} label="Close" variant="onPhoto" onPress={close} />
          </View>
        ) : (
          (header ?? (
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text role="heading" variant="heading" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" tone="secondary" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon={XIcon} label="Close" onPress={close} />
            </View>
          ))
        )}
      </View>
    </GestureDetector>
  );

  return (
    <View
      className="flex-1"
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={close}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={close}
          className="flex-1 bg-black/60"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 12 }]}
      >
        <Animated.View style={[layout === "content" ? styles.fitted : styles.filled, panelStyle]}>
          <View
            className="shrink grow overflow-hidden rounded-t-[28px] border-gray-5 border-t bg-background"
            style={{ paddingBottom: footer ? 0 : insets.bottom }}
          >
            {dragArea}
            {layout === "content" ? (
              <SheetScrollView className="shrink grow-0">{children}</SheetScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer ? (
              <View
                className={`gap-2 px-4 ${layout === "content" ? "pt-1" : "border-gray-5 border-t bg-card pt-3"}`}
                style={{ paddingBottom: insets.bottom + 12 }}
              >
                {footer}
              </View>
            ) : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <OverlayHost />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  fitted: { flexShrink: 1 },
  filled: { flex: 1 },
});
