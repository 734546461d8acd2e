import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MediaImage } from "@/features/media/components/MediaImage";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  url: string;
  label: string;
  width: number;
  onZoomChange: (isZoomed: boolean) => void;
}

function clamp(value: number, limit: number): number {
  return Math.min(Math.max(value, -limit), limit);
}

/** A square image that a pinch or a double tap enlarges, and a drag then moves. */
export function ZoomableImage({ url, label, width, onZoomChange }: ZoomableImageProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAt(nextScale: number): void {
    const maxOffset = (width * (nextScale - 1)) / 2;
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(clamp(offsetX.get(), maxOffset)));
    offsetY.set(withTiming(clamp(offsetY.get(), maxOffset)));
    setIsZoomed(nextScale > 1);
    onZoomChange(nextScale > 1);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => scale.set(Math.min(scale.get() * event.scaleChange, MAX_SCALE)))
    .onEnd(() => settleAt(Math.max(scale.get(), 1)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .onChange((event) => {
      const maxOffset = Math.max((width * (scale.get() - 1)) / 2, 0);
      offsetX.set(clamp(offsetX.get() + event.changeX, maxOffset));
      offsetY.set(clamp(offsetY.get() + event.changeY, maxOffset));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => settleAt(isZoomed ? 1 : DOUBLE_TAP_SCALE));

  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} className="justify-center overflow-hidden" style={{ width }}>
        <Animated.View style={imageStyle}>
          <MediaImage
            url={url}
            size="large"
            label={label}
            contentFit="contain"
            style={{ width, height: width, backgroundColor: "transparent" }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
