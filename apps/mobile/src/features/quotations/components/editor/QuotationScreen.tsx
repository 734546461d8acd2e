import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { type ComponentType, useMemo, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { hideToast } from "@/components/overlay/toasts";
import { Screen } from "@/components/screen/Screen";
import { useDocumentSelector } from "@/features/sync/hooks/useDocument";
import { joinDetails } from "@/lib/text";
import { useEditedContent } from "../../hooks/useEditedContent";
import { type Editor, EditorContext, type EditorSheet, useEditor } from "../../hooks/useEditor";
import { useEditorCommands } from "../../hooks/useEditorCommands";
import { STATE_LABELS } from "../../lib/states";
import { QuotationNotFound } from "../QuotationNotFound";
import { type QuotationTab, QuotationTabs } from "../QuotationTabs";
import { EditorFooter } from "./EditorFooter";
import { EditorList } from "./EditorList";
import { EditorSheets } from "./EditorSheets";

interface QuotationLayoutProps {
  tab: QuotationTab;
  onChangeTab: (tab: QuotationTab) => void;
  EngagementPanel: ComponentType<{ quotationId: string; onShare: () => Promise<void> }>;
}

// Subscribes to the header's values only, so that an edit of an item does not render the screen.
function QuotationLayout({ tab, onChangeTab, EngagementPanel }: QuotationLayoutProps) {
  const { quotationId, openSheet } = useEditor();
  const { shareLink } = useEditorCommands();
  const number = useDocumentSelector("quotations", quotationId, (quotation) => quotation?.number);
  const state = useDocumentSelector("quotations", quotationId, (quotation) => quotation?.state);
  const customerId = useEditedContent(quotationId, (content) => content.customerId);
  const customerName = useDocumentSelector("customers", customerId, (customer) => customer?.name);
  if (!number || !state) return <QuotationNotFound />;

  const isDraft = state === "draft";
  const showsEngagement = !isDraft && tab === "engagement";
  return (
    <Screen
      title={isDraft ? number : (customerName ?? number)}
      subtitle={isDraft ? "Draft · Saved" : joinDetails([number, STATE_LABELS[state]])}
      actions={
        <IconButton
          icon={DotsThreeIcon}
          label="More actions"
          onPress={() => openSheet({ kind: "menu" })}
        />
      }
      controls={!isDraft && <QuotationTabs tab={tab} onChange={onChangeTab} />}
      footer={!showsEngagement && <EditorFooter />}
    >
      {showsEngagement ? (
        <EngagementPanel quotationId={quotationId} onShare={shareLink} />
      ) : (
        <EditorList />
      )}
    </Screen>
  );
}

export function QuotationScreen({
  quotationId,
  ...layoutProps
}: QuotationLayoutProps & { quotationId: string }) {
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const editor = useMemo<Editor>(
    () => ({
      quotationId,
      isReordering,
      setIsReordering,
      openSheet(nextSheet) {
        // The previous action's toast would cover the sheet's fields.
        hideToast();
        setSheet(nextSheet);
      },
      closeSheet: () => setSheet(null),
    }),
    [quotationId, isReordering],
  );
  return (
    <EditorContext value={editor}>
      <QuotationLayout {...layoutProps} />
      {sheet && (
        <EditorSheets sheet={sheet} onShowDetails={() => layoutProps.onChangeTab("details")} />
      )}
    </EditorContext>
  );
}
