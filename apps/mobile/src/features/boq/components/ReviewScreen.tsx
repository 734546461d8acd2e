import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useCallback, useState } from "react";
import { View } from "react-native";
import type { Product } from "@/api/types";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { ProductPickerSheet } from "@/features/search/components/ProductPickerSheet";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatQuantity } from "@/lib/text";
import { useBoqDraft } from "../hooks/useBoqDraft";
import { useImportRows } from "../hooks/useImportRows";
import { useReviewActions } from "../hooks/useReviewActions";
import { countStatuses, describeOmissions, type ReviewRow } from "../lib/reviewRows";
import { PageViewerSheet } from "./PageViewerSheet";
import { ReviewRowCard } from "./ReviewRowCard";
import { RowMenuSheet } from "./RowMenuSheet";

type OpenSheet =
  | { kind: "menu"; rowId: string }
  /** Without a `rowId`, the chosen product becomes a new row. */
  | { kind: "picker"; rowId?: string }
  | { kind: "page"; pageIndex: number };

interface ReviewScreenProps {
  quotationId: string;
  rows: readonly ReviewRow[];
  onImported: () => void;
}

export function ReviewScreen({ quotationId, rows, onImported }: ReviewScreenProps) {
  const workspace = useWorkspace();
  // The counts depend on the catalog, so a change to it must render this screen again.
  useDocuments("products");
  const { draft, resetScan } = useBoqDraft(quotationId);
  const actions = useReviewActions(quotationId);
  const importRows = useImportRows(quotationId, onImported);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openPicker = useCallback((rowId?: string) => setSheet({ kind: "picker", rowId }), []);
  const openMenu = useCallback((rowId: string) => setSheet({ kind: "menu", rowId }), []);
  const openPage = (pageIndex: number) => setSheet({ kind: "page", pageIndex });
  const closeSheet = () => setSheet(null);

  const counts = countStatuses(rows, (id) => workspace.getDocument("products", id));
  const itemCount = counts.matched + counts.doubtful + counts.custom;
  const note = [
    counts.doubtful > 0 && `${formatQuantity(counts.doubtful, "row")} to check`,
    describeOmissions(counts),
  ]
    .filter(Boolean)
    .join(". ");
  const menuIndex = sheet?.kind === "menu" ? rows.findIndex(({ id }) => id === sheet.rowId) : -1;
  const menuRow = rows[menuIndex];
  const [firstUnreadNumber] = draft.unreadPageNumbers;

  function selectProduct(product: Product): void {
    const rowId = sheet?.kind === "picker" ? sheet.rowId : undefined;
    closeSheet();
    void (rowId ? actions.setProduct(rowId, product.id) : actions.addRow(product.id));
  }

  async function confirmRescan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Scan again?",
      message: "Your pages are kept, but your changes to these rows will be lost.",
      confirmLabel: "Discard rows",
      isDestructive: true,
    });
    if (isConfirmed) await resetScan();
  }

  return (
    <Screen
      title="Review BOQ"
      subtitle={`${formatQuantity(rows.length, "row")} from ${formatQuantity(draft.pagePaths.length, "page")}`}
      actions={<IconButton icon={ImageIcon} label="See the pages" onPress={() => openPage(0)} />}
      footer={
        <>
          {note ? (
            <Text variant="caption" tone="secondary" className="text-center">
              {note}
            </Text>
          ) : null}
          <Button
            label={
              itemCount > 0 ? `Import ${formatQuantity(itemCount, "item")}` : "Nothing to import"
            }
            disabled={itemCount === 0}
            onPress={importRows}
          />
        </>
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.id}
        // Scrolls a focused quantity field above the keyboard.
        renderScrollComponent={ScreenScrollView}
        renderItem={({ item, index }) => (
          <ReviewRowCard
            row={item}
            index={index}
            actions={actions}
            onChooseProduct={openPicker}
            onOpenMenu={openMenu}
          />
        )}
        ListHeaderComponent={
          firstUnreadNumber ? (
            <View className="mb-2.5">
              <Banner
                message={`No rows were found on page ${draft.unreadPageNumbers.join(", ")}.`}
                action={{ label: "See page", onPress: () => openPage(firstUnreadNumber - 1) }}
              />
            </View>
          ) : null
        }
        ListFooterComponent={
          <View className="gap-1">
            <Button
              label="Add a row"
              icon={PlusIcon}
              variant="secondary"
              onPress={() => openPicker()}
            />
            <Button label="Scan again" variant="text" onPress={confirmRescan} />
          </View>
        }
      />
      {menuRow && (
        <RowMenuSheet
          row={menuRow}
          index={menuIndex}
          actions={actions}
          onChooseProduct={() => openPicker(menuRow.id)}
          onViewPage={openPage}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "picker" && (
        <ProductPickerSheet onSelect={selectProduct} onClose={closeSheet} />
      )}
      {sheet?.kind === "page" && (
        <PageViewerSheet
          pagePaths={draft.pagePaths}
          initialIndex={sheet.pageIndex}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
