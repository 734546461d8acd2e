import { View } from "react-native";
import type { Quotation } from "@/api/types";
import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { MediaImage } from "@/features/media/components/MediaImage";
import { formatCalendarDate } from "@/lib/dates";
import { formatRupees } from "@/lib/money";
import { formatQuantity } from "@/lib/text";

interface MessagePreviewProps {
  quotation: Quotation;
  /** Null while the link is being created. */
  message: string | null;
}

/** What is being sent, and the message that goes with it. */
export function MessagePreview({ quotation, message }: MessagePreviewProps) {
  const imageUrl = quotation.items.find((item) => item.imageUrls.length > 0)?.imageUrls[0];
  return (
    <Card>
      <View className="flex-row items-center gap-3 p-3">
        <MediaImage url={imageUrl} size="thumbnail" className="h-14 w-14 rounded-xl" />
        <View className="flex-1">
          <Text variant="subheading" tabular>
            {formatRupees(quotation.grandTotal)}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatQuantity(quotation.items.length, "item")} · Valid until{" "}
            {formatCalendarDate(quotation.validUntil)}
          </Text>
        </View>
      </View>
      <View className="min-h-[114px] border-gray-5 border-t p-3">
        {message === null ? (
          <View role="progressbar" aria-label="Preparing the link" accessible className="gap-2.5">
            <Skeleton className="h-3 w-full rounded-full" />
            <Skeleton className="h-3 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-11/12 rounded-full" />
            <Skeleton className="h-3 w-4/5 rounded-full" />
          </View>
        ) : (
          <Text variant="caption" tone="secondary" selectable>
            {message}
          </Text>
        )}
      </View>
    </Card>
  );
}
