import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { CloudCheckIcon } from "phosphor-react-native/src/icons/CloudCheck";
import { CloudWarningIcon } from "phosphor-react-native/src/icons/CloudWarning";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card, RowGroup } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { useMediaProgress } from "@/features/media/hooks/useMediaProgress";
import { SyncIssueCard } from "@/features/settings/components/SyncIssueCard";
import { describeSync } from "@/features/settings/lib/describeSync";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useNow } from "@/features/sync/hooks/useNow";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import type { SyncStatus } from "@/features/sync/lib/syncStatus";
import { formatRelativeTime } from "@/lib/dates";
import { formatCount } from "@/lib/money";
import { formatQuantity } from "@/lib/text";

const SUMMARY_ICONS = {
  problem: { source: CloudWarningIcon, tone: "error" },
  waiting: { source: CloudArrowUpIcon, tone: "accent" },
  synced: { source: CloudCheckIcon, tone: "success" },
} as const;

function SyncSummaryCard({ status }: { status: SyncStatus }) {
  const now = useNow();
  const { title, kind } = describeSync(status);
  return (
    <Card className="items-center gap-1 p-5">
      <Icon {...SUMMARY_ICONS[kind]} size={44} weight="duotone" />
      <Text variant="subheading" className="mt-1 text-center">
        {title}
      </Text>
      <Text variant="caption" tone="secondary" className="text-center">
        {status.lastSyncedAt
          ? `Last synced ${formatRelativeTime(status.lastSyncedAt, now)}`
          : "Not synced yet"}
        {status.errorMessage ? `\n${status.errorMessage}` : ""}
      </Text>
    </Card>
  );
}

function OfflineDataSection({ pendingCount }: { pendingCount: number }) {
  const productCount = useDocuments("products").length;
  const quotationCount = useDocuments("quotations").length;
  const { downloadedCount, totalCount, errorMessage } = useMediaProgress();
  return (
    <Section title="On this phone" footnote={errorMessage ?? "All of this works offline."}>
      <RowGroup>
        <Row title="Waiting to be sent" value={formatCount(pendingCount)} />
        <Row title="Quotations" value={formatCount(quotationCount)} />
        <Row title="Lights" value={formatCount(productCount)} />
        <View>
          <Row
            title="Pictures"
            value={`${formatCount(downloadedCount)} of ${formatCount(totalCount)}`}
          />
          {downloadedCount < totalCount && (
            <View className="px-4 pb-4">
              <ProgressBar label="Pictures downloaded" fraction={downloadedCount / totalCount} />
            </View>
          )}
        </View>
      </RowGroup>
    </Section>
  );
}

export function SyncStatusScreen() {
  const workspace = useWorkspace();
  const status = useSyncStatus();
  return (
    <Screen
      title="Sync status"
      footer={<Button label="Sync now" onPress={() => workspace.syncNow()} />}
    >
      <ScreenScrollView>
        <SyncSummaryCard status={status} />
        {status.unreadableCount > 0 && (
          <Banner
            variant="error"
            message={`${formatQuantity(status.unreadableCount, "saved change")} on this phone could not be read. Everything else is safe.`}
            action={{ label: "Remove", onPress: () => workspace.discardUnreadableRecords() }}
          />
        )}
        {status.issues.length > 0 && (
          <Section title="To check">
            <View className="gap-2">
              {status.issues.map((issue) => (
                <SyncIssueCard key={issue.id} issue={issue} />
              ))}
            </View>
          </Section>
        )}
        <OfflineDataSection pendingCount={status.pendingCount} />
      </ScreenScrollView>
    </Screen>
  );
}
