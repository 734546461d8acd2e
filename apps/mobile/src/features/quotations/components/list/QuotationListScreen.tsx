import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { SearchField } from "@/components/SearchField";
import { SectionHeader } from "@/components/Section";
import { SkeletonRows } from "@/components/Skeleton";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { usePressAction } from "@/components/usePressAction";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useNow } from "@/features/sync/hooks/useNow";
import { useWorkspace, useWorkspaceSelector } from "@/features/sync/hooks/useWorkspace";
import { useOncePerFocus } from "../../hooks/useOncePerFocus";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { useQuotationsWhileFocused } from "../../hooks/useQuotationsWhileFocused";
import {
  countByState,
  filterByState,
  type StateFilter,
  searchQuotations,
  sortByActivity,
} from "../../lib/listing";
import { NoMatchingQuotations } from "./NoMatchingQuotations";
import { type LiveActivityComponent, OwnQuotationRow } from "./OwnQuotationRow";
import { StateFilterChips } from "./StateFilterChips";

function NewQuotationButton({ isFloating }: { isFloating?: boolean }) {
  const { createDraft } = useQuotationActions();
  const runOnce = useOncePerFocus();

  async function openNewDraft(): Promise<void> {
    const draft = await createDraft();
    router.navigate(`/quotation/${draft.id}`);
  }

  return (
    <Button
      label="New quotation"
      icon={PlusIcon}
      isFloating={isFloating}
      onPress={() => runOnce(openNewDraft)}
    />
  );
}

function NoQuotationsScreen({ headerAction }: { headerAction: ReactNode }) {
  const isLoading = useWorkspaceSelector(
    (workspace) => workspace.getSyncStatus().firstSync !== null && workspace.isOnline(),
  );
  return (
    <Screen
      title="Quotations"
      isTab
      actions={headerAction}
      floatingAction={isLoading && <NewQuotationButton isFloating />}
    >
      <ScreenScrollView>
        {isLoading ? (
          <SkeletonRows rowCount={5} />
        ) : (
          <EmptyState
            title="No quotations yet"
            message="Start one here, or add a light from any spec sheet."
          >
            <NewQuotationButton />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

interface QuotationListScreenProps {
  headerAction: ReactNode;
  /** Shown above the unfiltered list. */
  listHeader: ReactNode;
  LiveActivity: LiveActivityComponent;
}

export function QuotationListScreen({
  headerAction,
  listHeader,
  LiveActivity,
}: QuotationListScreenProps) {
  const quotations = useQuotationsWhileFocused();
  const customers = useDocuments("customers");
  const now = useNow();
  const refresh = usePressAction(useWorkspace().syncNow);
  const [filter, setFilter] = useState<StateFilter>("all");
  // Null while the search field is hidden.
  const [query, setQuery] = useState<string | null>(null);

  const sorted = useMemo(() => sortByActivity(quotations), [quotations]);
  const matches = useMemo(
    () => searchQuotations(sorted, customers, query ?? ""),
    [sorted, customers, query],
  );
  const rows = useMemo(() => filterByState(matches, filter), [matches, filter]);

  function showAll(): void {
    setFilter("all");
    setQuery(null);
  }

  if (quotations.length === 0) return <NoQuotationsScreen headerAction={headerAction} />;

  const isFiltered = filter !== "all" || query !== null;
  return (
    <Screen
      title="Quotations"
      isTab
      actions={
        <>
          <IconButton
            icon={query === null ? MagnifyingGlassIcon : XIcon}
            label={query === null ? "Search quotations" : "Close search"}
            onPress={() => setQuery(query === null ? "" : null)}
          />
          {headerAction}
        </>
      }
      controls={
        <>
          {query !== null && (
            <SearchField
              label="Customer, phone or number"
              value={query}
              onChangeText={setQuery}
              autoFocus
            />
          )}
          <StateFilterChips value={filter} counts={countByState(matches)} onChange={setFilter} />
        </>
      }
      floatingAction={<NewQuotationButton isFloating />}
    >
      <ScreenList
        // Each filter starts at the top of its list.
        key={filter}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <OwnQuotationRow
            quotation={item}
            now={now}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            LiveActivity={LiveActivity}
          />
        )}
        refreshing={refresh.isPending}
        onRefresh={refresh.handlePress}
        ListHeaderComponent={
          isFiltered ? null : (
            <View className="gap-4">
              {listHeader}
              <SectionHeader title="Recent" />
            </View>
          )
        }
        ListEmptyComponent={
          <NoMatchingQuotations filter={filter} isSearching={Boolean(query)} onShowAll={showAll} />
        }
      />
    </Screen>
  );
}
