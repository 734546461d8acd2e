import { router } from "expo-router";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { Text } from "@/components/Text";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import type { SyncIssue } from "@/features/sync/lib/syncStatus";

const BUTTON_PROPS = { variant: "secondary", size: "small", className: "grow" } as const;

export function SyncIssueCard({ issue }: { issue: SyncIssue }) {
  const workspace = useWorkspace();
  const isRejected = issue.kind === "rejected";
  const quotationPath = issue.type === "quotations" ? `/quotation/${issue.documentId}` : null;

  async function discardChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Discard this change?",
      message: `Your unsent change to ${issue.label} is removed from this phone.`,
      confirmLabel: "Discard change",
      isDestructive: true,
    });
    if (isConfirmed) {
      await workspace.dismissIssue(issue.id);
    }
  }

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="semibold" numberOfLines={2} className="shrink">
          {issue.label}
        </Text>
        <Badge
          label={isRejected ? "Not sent" : "Conflict"}
          tone={isRejected ? "error" : "accent"}
        />
      </View>
      <Text variant="caption" tone="secondary">
        {issue.message}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {quotationPath && (
          <Button
            {...BUTTON_PROPS}
            label={isRejected ? "Open" : "Earlier versions"}
            onPress={() =>
              router.navigate(isRejected ? quotationPath : `${quotationPath}/versions`)
            }
          />
        )}
        {isRejected ? (
          <>
            <Button
              {...BUTTON_PROPS}
              label="Retry"
              onPress={() => workspace.retryIssue(issue.id)}
            />
            <Button
              {...BUTTON_PROPS}
              variant="destructive"
              label="Discard"
              onPress={discardChange}
            />
          </>
        ) : (
          <Button
            {...BUTTON_PROPS}
            label="Got it"
            onPress={() => workspace.dismissIssue(issue.id)}
          />
        )}
      </View>
    </Card>
  );
}
