import { router } from "expo-router";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { CardSegment } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Row } from "@/components/Row";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { Text } from "@/components/Text";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useNow } from "@/features/sync/hooks/useNow";
import { formatDateTime } from "@/lib/dates";
import { formatRupees } from "@/lib/money";
import { formatQuantity, joinDetails } from "@/lib/text";
import { useEarlierVersions } from "../../hooks/useEarlierVersions";
import { QueryFallback } from "./QueryFallback";

const REASON_LABELS = { conflict: "Edited on two devices", sharedEdit: "Shared earlier" };

export function VersionsScreen({ quotationId }: { quotationId: string }) {
  const quotation = useDocument("quotations", quotationId);
  const query = useEarlierVersions(quotationId);
  const now = useNow();
  const versions = query.data;
  return (
    <Screen title="Earlier versions" subtitle={quotation?.number}>
      {versions ? (
        <ScreenList
          data={versions}
          keyExtractor={({ id }) => id}
          renderItem={({ item: version, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === versions.length - 1}>
              <Row
                title={formatDateTime(version.updatedAt, now)}
                description={joinDetails([
                  formatQuantity(version.items.length, "item"),
                  REASON_LABELS[version.reason],
                ])}
                value={formatRupees(version.grandTotal)}
                hasChevron
                onPress={() => router.navigate(`/quotation/${quotationId}/versions/${version.id}`)}
              />
            </CardSegment>
          )}
          ListFooterComponent={
            versions.length > 0 ? (
              <Text variant="caption" tone="secondary" className="px-1 pt-2">
                Open a version to see its items or copy it to a new draft.
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={ClockCounterClockwiseIcon}
              title="No earlier versions"
              message="One is kept when you update a shared link, or edit on two devices at once."
            />
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
