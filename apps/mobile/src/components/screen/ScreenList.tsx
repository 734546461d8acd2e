import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useContentPadding } from "@/components/screen/ScreenScrollView";

/** A virtualized list with a Screen's padding. */
export function ScreenList<Item>({ contentContainerStyle, ...props }: FlashListProps<Item>) {
  const padding = useContentPadding();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      // FlashList otherwise scrolls past rows that are inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      contentContainerStyle={Object.assign(padding, contentContainerStyle)}
    />
  );
}
