import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { getErrorMessage } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CardSegment } from "@/components/Card";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { usePressAction } from "@/components/usePressAction";
import { useNow } from "@/features/sync/hooks/useNow";
import { useMemberQuotations } from "../../hooks/useMemberQuotations";
import { countByState, describeActivity, filterByState, type StateFilter } from "../../lib/listing";
import { NoMatchingQuotations } from "../list/NoMatchingQuotations";
import { QuotationRow } from "../list/QuotationRow";
import { StateFilterChips } from "../list/StateFilterChips";
import { QueryFallback } from "./QueryFallback";

export function MemberQuotationsScreen({ memberId }: { memberId: string }) {
  const query = useMemberQuotations(memberId);
  const refresh = usePressAction(() => query.refetch());
  const now = useNow();
  const [filter, setFilter] = useState<StateFilter>("all");

  if (!query.data) {
    return (
      <Screen title="Quotations">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { member, quotations, customerById } = query.data;
  const rows = filterByState(quotations, filter);
  const counts = query.hasNextPage ? undefined : countByState(quotations);
  return (
    <Screen
      title={member?.name ?? "Quotations"}
      subtitle="Quotations · Read-only"
      controls={
        quotations.length > 0 && (
          <StateFilterChips value={filter} counts={counts} onChange={setFilter} />
        )
      }
    >
      <ScreenList
        key={filter}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <QuotationRow
              quotation={item}
              customerName={customerById.get(item.customerId ?? "")?.name}
              activity={describeActivity(item, now)}
              onPress={() => router.navigate(`/admin/member/${memberId}/${item.id}`)}
            />
          </CardSegment>
        )}
        refreshing={refresh.isPending}
        onRefresh={refresh.handlePress}
        ListEmptyComponent={
          query.hasNextPage ? null : (
            <NoMatchingQuotations filter={filter} onShowAll={() => setFilter("all")} />
          )
        }
        ListFooterComponent={
          <View className="gap-3 pt-3">
            {query.error && <Banner variant="error" message={getErrorMessage(query.error)} />}
            {query.hasNextPage && (
              <Button
                label="Load older quotations"
                variant="secondary"
                onPress={() => query.fetchNextPage()}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}
