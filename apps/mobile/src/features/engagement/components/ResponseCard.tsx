import { View } from "react-native";
import type { Engagement } from "@/api/engagement";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatDateTime } from "@/lib/dates";
import { formatRupees } from "@/lib/money";

interface ResponseCardProps {
  response: NonNullable<Engagement["response"]>;
  isOutdated: boolean;
}

export function ResponseCard({ response, isOutdated }: ResponseCardProps) {
  const now = useWorkspace().getNow();
  const total = formatRupees(response.grandTotal);
  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {response.kind === "accepted" ? (
          <Badge label="Accepted" tone="success" />
        ) : (
          <Badge label="Changes requested" tone="accent" />
        )}
        <Text variant="caption" tone="secondary">
          {formatDateTime(response.at, now)}
        </Text>
      </View>
      {response.note ? <Text selectable>“{response.note}”</Text> : null}
      <Text variant="caption" tone="secondary">
        {isOutdated
          ? `This was for an earlier version, with a total of ${total}.`
          : `For the current version, with a total of ${total}.`}
      </Text>
    </Card>
  );
}
