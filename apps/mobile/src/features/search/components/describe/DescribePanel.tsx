import { ArrowUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUpLeft";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { Keyboard } from "react-native";
import { RowGroup } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Section, SectionHeader } from "@/components/Section";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { ProductGrid, ProductGridSkeleton } from "@/features/catalog/components/ProductGrid";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import type { DescribeSearch } from "../../hooks/useDescribeSearch";
import { useRecentQueries } from "../../hooks/useRecentQueries";
import { useScoredProducts } from "../../hooks/useScoredProducts";
import { summarizeDescription } from "../../lib/summaries";
import { RecentQueries } from "../RecentQueries";
import { SearchError } from "../SearchError";

const EXAMPLES = [
  "Golden jhoomar for a double-height hall",
  "12W warm white COB for a false ceiling",
  "Hanging light for dining under 15k",
  "Waterproof gate light",
];

interface DescribePanelProps {
  search: DescribeSearch;
  onSearchByModel: () => void;
}

export function DescribePanel({ search, onSearchByModel }: DescribePanelProps) {
  const { description, request } = search;
  const results = useScoredProducts(description === "" ? [] : request.data);
  const recent = useRecentQueries("describe");
  const isOnline = useIsOnline();
  const workspace = useWorkspace();

  function selectQuery(query: string): void {
    Keyboard.dismiss();
    search.submit(query);
  }

  function renderState() {
    if (description === "" && !isOnline) {
      return <SearchError onRetry={() => workspace.syncNow()} onSearchByModel={onSearchByModel} />;
    }
    if (description === "") {
      return (
        <>
          <RecentQueries recent={recent} onSelect={selectQuery} />
          <Section title="For example">
            <RowGroup>
              {EXAMPLES.map((example) => (
                <Row
                  key={example}
                  title={example}
                  trailing={<Icon source={ArrowUpLeftIcon} size={16} tone="secondary" />}
                  onPress={() => selectQuery(example)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      );
    }
    if (request.isPending) return <ProductGridSkeleton />;
    if (request.isError) {
      return (
        <SearchError
          error={request.error}
          onRetry={() => request.refetch()}
          onSearchByModel={onSearchByModel}
        />
      );
    }
    return (
      <EmptyState
        icon={ChatTextIcon}
        title="Nothing like that"
        message="The catalog has no such light. Try another word for it, or a wider budget."
      />
    );
  }

  if (results.length === 0) {
    return <ScreenScrollView keyboardDismissMode="on-drag">{renderState()}</ScreenScrollView>;
  }
  return (
    <ProductGrid
      // The key returns the list to the top for new results.
      key={results[0]?.product.id}
      products={results.map(({ product }) => product)}
      header={
        <SectionHeader title={summarizeDescription(results)} detail="Hold to add to basket" />
      }
    />
  );
}
