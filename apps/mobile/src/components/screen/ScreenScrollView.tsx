import { type ComponentProps, useContext } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { BottomInsetContext, FooterHeightContext } from "@/components/screen/contexts";

/** The space kept below the caret, for the field's padding and its error or suggestions. */
const CARET_BOTTOM_MARGIN = 64;

/** The `contentContainerStyle` of a list that is rendered inside a Screen. */
export function useContentPadding() {
  const bottomInset = useContext(BottomInsetContext);
  return { paddingHorizontal: 16, paddingTop: 12, paddingBottom: bottomInset + 20 };
}

export function ScreenScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const padding = useContentPadding();
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_BOTTOM_MARGIN}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: 20 }}
      {...props}
    />
  );
}
