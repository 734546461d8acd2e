import { type ComponentProps, useContext } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { BottomInsetContext } from "@/components/screen/contexts";

/** Keeps a focused field and its error above a footer that has risen with the keyboard. */
const KEYBOARD_BOTTOM_OFFSET = 120;

/** The `contentContainerStyle` of a list that is rendered inside a Screen. */
export function useContentPadding() {
  const bottomInset = useContext(BottomInsetContext);
  return { paddingHorizontal: 16, paddingTop: 12, paddingBottom: bottomInset + 20 };
}

export function ScreenScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: 20 }}
      {...props}
    />
  );
}
