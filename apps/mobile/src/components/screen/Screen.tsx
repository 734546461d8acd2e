import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useContext, useState } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  BottomInsetContext,
  FooterHeightContext,
  ScreenNoticeContext,
} from "@/components/screen/contexts";
import { FLOATING_ACTION_HEIGHT, FloatingAction } from "@/components/screen/FloatingAction";
import { ScreenHeader, type ScreenHeaderProps } from "@/components/screen/ScreenHeader";
import { useTabBarInset } from "@/components/TabBar";
import { applyOpacity, usePalette } from "@/lib/theme";

const HEADER_FADE_HEIGHT = 12;

interface ScreenProps extends ScreenHeaderProps {
  /** Pinned below the title: a segmented control, chips or a search field. */
  controls?: ReactNode;
  /** A bar at the bottom that rises with the keyboard. Not for tabs. */
  footer?: ReactNode;
  /** Floats at the bottom right, above the tab bar. */
  floatingAction?: ReactNode;
  children: ReactNode;
}

export function Screen({ controls, footer, floatingAction, children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const notice = useContext(ScreenNoticeContext);
  const { background } = usePalette();
  const [footerHeight, setFooterHeight] = useState(0);
  const stackInset = footer ? 0 : insets.bottom;
  const bottomInset = header.isTab ? tabBarInset : stackInset;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top + 8 }}>
      <View className="gap-2 px-4">
        <ScreenHeader {...header} />
        {notice}
        {controls}
      </View>
      <View className="flex-1">
        <BottomInsetContext value={bottomInset + (floatingAction ? FLOATING_ACTION_HEIGHT : 0)}>
          <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
        </BottomInsetContext>
        <LinearGradient
          colors={[background, applyOpacity(background, 0)]}
          style={{
            position: "absolute",
            top: 0,
            left: 0,
            right: 0,
            height: HEADER_FADE_HEIGHT,
            pointerEvents: "none",
          }}
        />
        {floatingAction ? (
          <FloatingAction bottomInset={bottomInset}>{floatingAction}</FloatingAction>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-gray-5 border-t bg-card px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - insets.bottom)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
