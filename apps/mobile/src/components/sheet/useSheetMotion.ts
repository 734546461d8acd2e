import { useEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const OPEN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSE_DURATION_MS = 160;
const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 900;

/**
 * Slides a sheet in on mount. On `dismiss` or a downward drag it slides out and calls `onClose`,
 * unless `confirmClose` resolves to false.
 */
export function useSheetMotion(onClose: () => void, confirmClose?: () => Promise<boolean>) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  const closeTimer = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);

  useEffect(() => {
    offset.set(withTiming(0, OPEN_TIMING));
    return () => clearTimeout(closeTimer.current);
  }, [offset]);

  async function dismiss(): Promise<void> {
    if (confirmClose) {
      offset.set(withTiming(0, OPEN_TIMING));
      if (!(await confirmClose())) {
        return;
      }
    }
    offset.set(withTiming(height, { duration: CLOSE_DURATION_MS }));
    closeTimer.current ??= setTimeout(onClose, CLOSE_DURATION_MS);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        void dismiss();
      } else {
        offset.set(withTiming(0, OPEN_TIMING));
      }
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return { dismiss, dragGesture, panelStyle, backdropStyle };
}
