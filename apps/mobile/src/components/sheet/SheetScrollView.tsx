import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, View } from "react-native";

/** The space kept below a focused input, for its padding and its error. */
const INPUT_BOTTOM_MARGIN = 40;

/**
 * A sheet's padded, scrolling content. The sheet shrinks above the keyboard, and iOS does not
 * scroll a focused input back into a viewport that has shrunk.
 */
export function SheetScrollView({
  className,
  children,
}: Pick<ScrollViewProps, "className" | "children">) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealFocusedInput(): void {
      if (!contentRef.current) {
        return;
      }
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - viewport.current.height);
          if (y > viewport.current.offset) {
            scrollViewRef.current?.scrollTo({ y });
          }
        },
        // Measuring fails for an input in the sheet's header or footer, which is always visible.
        () => undefined,
      );
    }
    const subscription = Keyboard.addListener("keyboardDidShow", revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      className={className}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} className="gap-4 p-4">
        {children}
      </View>
    </ScrollView>
  );
}
