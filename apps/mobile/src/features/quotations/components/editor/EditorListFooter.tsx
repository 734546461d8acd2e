import { router } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { formatCalendarDate } from "@/lib/dates";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { EditorTotals } from "./EditorTotals";

const TERMS_PREVIEW_LENGTH = 60;

function getTermsPreview(terms: string): string {
  const text = terms.replace(/\s+/g, " ");
  if (text.length <= TERMS_PREVIEW_LENGTH) return text;
  return text.slice(0, TERMS_PREVIEW_LENGTH).replace(/[\s.,;:]+\S*$/, "…");
}

function AddButtons() {
  const { quotationId, openSheet } = useEditor();
  return (
    <View>
      <View className="flex-row gap-2">
        <Button
          label="Add item"
          variant="secondary"
          size="small"
          icon={PlusIcon}
          className="flex-1"
          onPress={() => openSheet({ kind: "products" })}
        />
        <Button
          label="Scan BOQ"
          variant="secondary"
          size="small"
          icon={ScanIcon}
          className="flex-1"
          onPress={() => router.navigate(`/boq/${quotationId}`)}
        />
      </View>
      <Button
        label="Add custom item"
        variant="text"
        size="small"
        icon={WrenchIcon}
        className="mt-1 -mb-2 self-center"
        onPress={() => openSheet({ kind: "customItem" })}
      />
    </View>
  );
}

function QuoteSettings() {
  const { quotationId, openSheet } = useEditor();
  const discountPct = useEditedContent(quotationId, (content) => content.quoteDiscountPct);
  const validUntil = useEditedContent(quotationId, (content) => content.validUntil);
  const terms = useEditedContent(quotationId, (content) => content.terms);
  return (
    <RowGroup>
      <Row
        title="Quote discount"
        value={discountPct > 0 ? `${discountPct}%` : "None"}
        hasChevron
        onPress={() => openSheet({ kind: "discount" })}
      />
      <Row
        title="Valid until"
        value={formatCalendarDate(validUntil)}
        hasChevron
        onPress={() => openSheet({ kind: "validity" })}
      />
      <Row
        title="Terms"
        description={getTermsPreview(terms)}
        value={terms === "" ? "None" : undefined}
        hasChevron
        onPress={() => openSheet({ kind: "terms" })}
      />
    </RowGroup>
  );
}

export function EditorListFooter() {
  const hasItems = useEditedContent(useEditor().quotationId, ({ items }) => items.length > 0);
  return (
    <View className="gap-3 pt-3">
      <AddButtons />
      <QuoteSettings />
      {hasItems && <EditorTotals />}
    </View>
  );
}
