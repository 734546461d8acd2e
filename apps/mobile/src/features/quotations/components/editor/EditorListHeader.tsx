import { CalendarXIcon } from "phosphor-react-native/src/icons/CalendarX";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { CustomerCard } from "@/features/customers/components/CustomerCard";
import { useDocument, useDocumentSelector } from "@/features/sync/hooks/useDocument";
import { formatCalendarDate } from "@/lib/dates";
import { formatQuantity } from "@/lib/text";
import { useCatalogPrices } from "../../hooks/useCatalogPrices";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useIsExpired } from "../../hooks/useIsExpired";
import { findPriceChanges } from "../../lib/catalogPrices";
import { isAwaitingDecision } from "../../lib/states";

function PriceChangesBanner() {
  const { quotationId, openSheet } = useEditor();
  const catalogPrices = useCatalogPrices();
  const changeCount = useEditedContent(
    quotationId,
    ({ items }) => findPriceChanges(items, catalogPrices).length,
  );
  if (changeCount === 0) return null;
  return (
    <Banner
      icon={TagIcon}
      message={`The catalog price has changed for ${formatQuantity(changeCount, "item")}.`}
      action={{ label: "Review", onPress: () => openSheet({ kind: "prices" }) }}
    />
  );
}

function ExpiredBanner() {
  const { quotationId, openSheet } = useEditor();
  const validUntil = useEditedContent(quotationId, (content) => content.validUntil);
  if (!useIsExpired(validUntil)) return null;
  return (
    <Banner
      icon={CalendarXIcon}
      title="Expired."
      message={`It was valid until ${formatCalendarDate(validUntil)}.`}
      action={{ label: "Extend", onPress: () => openSheet({ kind: "validity" }) }}
    />
  );
}

export function EditorListHeader() {
  const { quotationId, openSheet } = useEditor();
  const state = useDocumentSelector("quotations", quotationId, (quotation) => quotation?.state);
  const customerId = useEditedContent(quotationId, (content) => content.customerId);
  const customer = useDocument("customers", customerId);
  return (
    <View className="gap-2 pb-4">
      {state === "draft" && <PriceChangesBanner />}
      {state && (state === "draft" || isAwaitingDecision(state)) && <ExpiredBanner />}
      <CustomerCard customer={customer} onPress={() => openSheet({ kind: "customer" })} />
    </View>
  );
}
