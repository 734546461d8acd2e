import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { EmptyState } from "@/components/EmptyState";
import { SectionHeader } from "@/components/Section";
import { ScreenList } from "@/components/screen/ScreenList";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useRecentProducts } from "@/features/catalog/hooks/useRecentProducts";
import { formatQuantity } from "@/lib/text";
import { useModelSearch } from "../../hooks/useModelSearch";
import { useRecentQueries } from "../../hooks/useRecentQueries";
import { MAX_MATCH_COUNT } from "../../lib/modelSearch";
import { RecentProducts } from "../RecentProducts";
import { RecentQueries } from "../RecentQueries";
import { ModelMatchRow } from "./ModelMatchRow";
import { NoModelMatch } from "./NoModelMatch";

interface ModelPanelProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

function formatMatchCount(count: number): string {
  return count === MAX_MATCH_COUNT
    ? `First ${count} matches`
    : formatQuantity(count, "match", "matches");
}

export function ModelPanel({ query, onChangeQuery }: ModelPanelProps) {
  const { matches, status } = useModelSearch(query);
  const recent = useRecentQueries("model");
  const recentProducts = useRecentProducts();

  if (query.trim() === "") {
    return (
      <ScreenScrollView keyboardDismissMode="on-drag">
        <RecentQueries recent={recent} onSelect={onChangeQuery} />
        <RecentProducts products={recentProducts} />
        {recent.queries.length === 0 && recentProducts.length === 0 && (
          <EmptyState
            icon={HashIcon}
            title="Type a model number"
            message="The first few characters are enough, with or without hyphens."
          />
        )}
      </ScreenScrollView>
    );
  }
  if (matches.length === 0) {
    return (
      <ScreenScrollView keyboardDismissMode="on-drag">
        <NoModelMatch isPending={status === "pending"} />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      data={matches}
      keyExtractor={({ product }) => product.id}
      ListHeaderComponent={
        <SectionHeader
          title={status === "similar" ? "Did you mean" : formatMatchCount(matches.length)}
          detail="Hold to add to basket"
        />
      }
      renderItem={({ item, index }) => (
        <ModelMatchRow
          match={item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onOpen={() => recent.addQuery(query)}
        />
      )}
    />
  );
}
