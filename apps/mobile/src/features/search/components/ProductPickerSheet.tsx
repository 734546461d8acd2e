import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo, useState } from "react";
import { Pressable, View } from "react-native";
import type { Product } from "@/api/types";
import { EmptyState } from "@/components/EmptyState";
import { SearchField } from "@/components/SearchField";
import { SectionHeader } from "@/components/Section";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useModelSearch } from "../hooks/useModelSearch";
import { getModelIndex } from "../lib/modelSearch";
import { ModelMatchRow } from "./model/ModelMatchRow";
import { NoModelMatch } from "./model/NoModelMatch";

interface ProductPickerSheetProps {
  title?: string;
  subtitle?: string;
  initialQuery?: string;
  /** Pinned below the search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Rendered at the end of a product's row. */
  renderAccessory?: (product: Product) => ReactNode;
  /** The sheet stays open; unmount it here to pick only one product. */
  onSelect: (product: Product) => void;
  onClose: () => void;
}

/** Chooses a product from the phone's catalog by model number or name. Open while mounted. */
export function ProductPickerSheet({
  title = "Choose a product",
  subtitle,
  initialQuery = "",
  header,
  footer,
  renderAccessory,
  onSelect,
  onClose,
}: ProductPickerSheetProps) {
  const [query, setQuery] = useState(initialQuery);
  const products = useDocuments("products");
  const allMatches = useMemo(
    () => getModelIndex(products).entries.map(({ product }) => ({ product, modelRange: null })),
    [products],
  );
  const search = useModelSearch(query);
  const matches = query.trim() === "" ? allMatches : search.matches;

  return (
    <ModalSheet title={title} subtitle={subtitle} layout="full" footer={footer} onClose={onClose}>
      <View className="gap-2 px-4 py-3">
        <SearchField label="Model number or name" value={query} onChangeText={setQuery} />
        {header}
      </View>
      <FlashList
        data={matches}
        extraData={renderAccessory}
        keyExtractor={({ product }) => product.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={
          search.status === "similar" && matches.length > 0 ? (
            <SectionHeader title="Did you mean" />
          ) : null
        }
        ListEmptyComponent={
          products.length === 0 ? (
            <EmptyState
              title="No lights yet"
              message="They appear here once your admin adds them."
            />
          ) : (
            <NoModelMatch isPending={search.status === "pending"} />
          )
        }
        renderItem={({ item, index }) => (
          <ModelMatchRow
            match={item}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            trailing={
              renderAccessory && (
                // Extends the row's touch target; screen readers use the row's own button.
                <Pressable
                  accessible={false}
                  tabIndex={-1}
                  onPress={() => onSelect(item.product)}
                  className="justify-center self-stretch px-2 active:opacity-60"
                >
                  {renderAccessory(item.product)}
                </Pressable>
              )
            }
            onPress={() => onSelect(item.product)}
          />
        )}
      />
    </ModalSheet>
  );
}
