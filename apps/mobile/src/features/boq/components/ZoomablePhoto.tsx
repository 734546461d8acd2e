import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  quarterTurnCount: number;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomablePhoto({ uri, label, quarterTurnCount }: ZoomablePhotoProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function zoomAround(requestedScale: number, focusX: number, focusY: number): void {
    "worklet";
    const previous = transform.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = scale / previous.scale;
    const x = previous.x * ratio + (focusX - width / 2) * (1 - ratio);
    const y = previous.y * ratio + (focusY - height / 2) * (1 - ratio);
    const [maxX, maxY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoomAround(transform.get().scale * scaleChange, focalX, focalY);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({ scale, x: x + changeX, y: y + changeY });
      // Zooming to the same scale only keeps the photo within its bounds.
      zoomAround(scale, 0, 0);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(12)
      .onEnd(({ x, y }) => zoomAround(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const size = quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        className="mt-2 flex-1 items-center justify-center overflow-hidden bg-gray-3"
      >
        <Animated.View style={[{ position: "absolute" }, animatedStyle]}>
          <Image
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            accessibilityLabel=""
            style={{ ...size, transform: [{ rotate: `${quarterTurnCount * 90}deg` }] }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
