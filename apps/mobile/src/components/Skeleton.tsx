import { useEffect } from "react";
import { View, type ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { RowGroup } from "@/components/Card";
import { usePalette } from "@/lib/theme";

/** A pulsing block. `className` gives its size and radius. */
export function Skeleton({ className = "", style }: Pick<ViewProps, "className" | "style">) {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View className={`overflow-hidden ${className}`} style={style}>
      <Animated.View style={[{ flex: 1, backgroundColor: palette.gray[5] }, animatedStyle]} />
    </View>
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const rowIndexes = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      <RowGroup>
        {rowIndexes.map((rowIndex) => (
          <View key={rowIndex} className="flex-row items-center gap-3 p-3.5">
            <Skeleton className="h-12 w-12 rounded-xl" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
