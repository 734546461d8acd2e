import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type Corner, type CropBox, growBox, moveBox, moveCorner } from "../../lib/crop";

const HANDLE_SIZE = 44;
const ACCESSIBILITY_STEP = 0.05;
const CORNERS: readonly Corner[] = [
  { horizontal: "left", vertical: "top" },
  { horizontal: "right", vertical: "top" },
  { horizontal: "left", vertical: "bottom" },
  { horizontal: "right", vertical: "bottom" },
];

interface CropFrameProps {
  box: CropBox;
  /** The displayed size of the photo that the frame covers. */
  size: { width: number; height: number };
  onChange: (box: CropBox) => void;
}

export function CropFrame({ box, size, onChange }: CropFrameProps) {
  const dragStartBox = useRef(box);
  const edges = {
    left: box.left * size.width,
    top: box.top * size.height,
    right: box.right * size.width,
    bottom: box.bottom * size.height,
  };
  const margins = {
    left: edges.left,
    top: edges.top,
    right: size.width - edges.right,
    bottom: size.height - edges.bottom,
  };

  function createDrag(transform: (start: CropBox, deltaX: number, deltaY: number) => CropBox) {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => {
        dragStartBox.current = box;
      })
      .onUpdate(({ translationX, translationY }) =>
        onChange(
          transform(dragStartBox.current, translationX / size.width, translationY / size.height),
        ),
      );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <View
        className="absolute inset-0 border-black/60"
        style={{
          borderLeftWidth: margins.left,
          borderTopWidth: margins.top,
          borderRightWidth: margins.right,
          borderBottomWidth: margins.bottom,
        }}
      />
      <GestureDetector gesture={createDrag(moveBox)}>
        <View
          accessible
          role="slider"
          aria-label="Crop size"
          aria-valuenow={Math.round((box.right - box.left) * 100)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onChange(
              growBox(box, ACCESSIBILITY_STEP * (nativeEvent.actionName === "increment" ? 1 : -1)),
            )
          }
          collapsable={false}
          className="absolute border-2 border-white"
          style={margins}
        />
      </GestureDetector>
      {CORNERS.map((corner) => (
        <GestureDetector
          key={`${corner.vertical}-${corner.horizontal}`}
          gesture={createDrag((start, deltaX, deltaY) => moveCorner(start, corner, deltaX, deltaY))}
        >
          <View
            collapsable={false}
            className="absolute items-center justify-center"
            style={{
              width: HANDLE_SIZE,
              height: HANDLE_SIZE,
              left: edges[corner.horizontal] - HANDLE_SIZE / 2,
              top: edges[corner.vertical] - HANDLE_SIZE / 2,
            }}
          >
            <View className="h-5 w-5 rounded-full border-2 border-white bg-accent-9" />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}
