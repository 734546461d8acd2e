import { router, useIsFocused } from "expo-router";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { CardSegment } from "@/components/Card";
import { EmptyState, ErrorState } from "@/components/EmptyState";
import { showErrorToast } from "@/components/overlay/toasts";
import { SectionHeader } from "@/components/Section";
import { SkeletonRows } from "@/components/Skeleton";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { ActivityRow } from "@/features/engagement/components/ActivityRow";
import { LastKnownNotice } from "@/features/engagement/components/LastKnownNotice";
import { useActivity } from "@/features/engagement/hooks/useActivity";
import { formatDay, isUnread } from "@/features/engagement/lib/activity";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";

export function ActivityScreen() {
  return (
    <Screen title="Activity">
      <ActivityContent />
    </Screen>
  );
}

function ActivityContent() {
  const { query, lastReadAt, setLastReadAt } = useActivity();
  // Entries keep their unread mark until the member leaves the screen.
  const [initialReadAt] = useState(lastReadAt);
  const now = useWorkspace().getNow();
  const isFocused = useIsFocused();
  const entries = query.data;
  const newestAt = entries?.[0]?.at;

  useEffect(() => {
    if (isFocused && newestAt) {
      setLastReadAt(newestAt).catch(showErrorToast);
    }
  }, [isFocused, newestAt, setLastReadAt]);

  if (!entries) {
    return (
      <ScreenScrollView>
        {query.failure ? (
          <ErrorState {...query.failure} onRetry={query.refetch} />
        ) : (
          <SkeletonRows rowCount={6} />
        )}
      </ScreenScrollView>
    );
  }
  if (entries.length === 0) {
    return (
      <ScreenScrollView>
        <LastKnownNotice query={query} />
        <EmptyState
          icon={BellIcon}
          title="No activity yet"
          message="When a client opens a quotation, a look-book or a product link, it shows here."
        >
          <Button label="Go to quotations" onPress={() => router.dismissTo("/quotations")} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  const dayLabels = entries.map((entry) => formatDay(entry.at, now));
  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={
        query.failure && (
          <View className="pb-3">
            <LastKnownNotice query={query} />
          </View>
        )
      }
      renderItem={({ item, index }) => {
        const isFirst = dayLabels[index] !== dayLabels[index - 1];
        return (
          <View className={isFirst && index > 0 ? "pt-5" : undefined}>
            {isFirst && <SectionHeader title={formatDay(item.at, now)} />}
            <CardSegment isFirst={isFirst} isLast={dayLabels[index] !== dayLabels[index + 1]}>
              <ActivityRow entry={item} isUnread={isUnread(item, initialReadAt)} />
            </CardSegment>
          </View>
        );
      }}
    />
  );
}
