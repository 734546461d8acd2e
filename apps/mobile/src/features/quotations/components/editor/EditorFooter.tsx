import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useDocumentSelector } from "@/features/sync/hooks/useDocument";
import { formatRupees } from "@/lib/money";
import { MAX_FONT_SCALE } from "@/lib/theme";
import { useEditedContent, useHasWorkingCopy } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { getSaveLabel } from "../../hooks/useEditorChecks";
import { useEditorCommands } from "../../hooks/useEditorCommands";
import { calculateTotals } from "../../lib/totals";

/** The width of the PDF and share buttons without the label, and of the label at text scale 1. */
const BUTTONS_WIDTH = 122;
const SHARE_LABEL_WIDTH = 78;

const TOTAL_CAPTION = (
  <View className="flex-row items-center gap-1">
    <Text variant="footnote" tone="secondary">
      Total with GST
    </Text>
    <Icon source={CaretUpIcon} size={12} tone="secondary" weight="bold" />
  </View>
);

function GrandTotal() {
  const { quotationId, openSheet } = useEditor();
  const items = useEditedContent(quotationId, (content) => content.items);
  const quoteDiscountPct = useEditedContent(quotationId, (content) => content.quoteDiscountPct);
  const total = formatRupees(calculateTotals(items, quoteDiscountPct).grandTotal);
  return (
    <Pressable
      role="button"
      aria-label={`Total with GST, ${total}`}
      onPress={() => openSheet({ kind: "totals" })}
      className="min-h-11 grow-[999] justify-center active:opacity-60"
    >
      {TOTAL_CAPTION}
      <Text variant="heading" tabular>
        {total}
      </Text>
    </Pressable>
  );
}

// In the footer, because a banner above the list would move the rows between two quick taps.
function UnsavedNotice() {
  const clientTotal = useDocumentSelector("quotations", useEditor().quotationId, (quotation) =>
    quotation?.shareToken ? formatRupees(quotation.grandTotal) : null,
  );
  return (
    <View role="status" className="items-end gap-1">
      <Badge label="Unsaved changes" tone="accent" />
      <Text variant="footnote" tone="secondary">
        {clientTotal ? `Client sees ${clientTotal}` : "Only on this phone"}
      </Text>
    </View>
  );
}

export function EditorFooter() {
  const { quotationId, isReordering, setIsReordering } = useEditor();
  const commands = useEditorCommands();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const hasWorkingCopy = useHasWorkingCopy(quotationId);
  const hasLink = useDocumentSelector("quotations", quotationId, (quotation) =>
    Boolean(quotation?.shareToken),
  );

  if (isReordering) {
    return <Button label="Done reordering" onPress={() => setIsReordering(false)} />;
  }
  if (hasWorkingCopy) {
    return (
      <>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <GrandTotal />
          <UnsavedNotice />
        </View>
        <View className="flex-row gap-2">
          <Button label="Discard" variant="text" size="small" onPress={commands.discardChanges} />
          <Button label={getSaveLabel(hasLink)} className="flex-1" onPress={commands.saveChanges} />
        </View>
      </>
    );
  }
  // The buttons wrap to their own line beside a long total or with large text. They need a
  // flexBasis: Yoga measures a row that has a growing child at the full width, so it always wraps.
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <GrandTotal />
      <View
        className="grow flex-row gap-2"
        style={{ flexBasis: BUTTONS_WIDTH + SHARE_LABEL_WIDTH * fontScale }}
      >
        <IconButton
          icon={FilePdfIcon}
          label="Export PDF"
          size="large"
          onPress={commands.exportPdf}
        />
        <Button label="Share link" icon={LinkIcon} className="grow" onPress={commands.shareLink} />
      </View>
    </View>
  );
}
