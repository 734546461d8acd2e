import { router } from "expo-router";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { Pressable, View } from "react-native";
import type { ActivityEntry } from "@/api/engagement";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { getActivityHref, getActivityTitle } from "@/features/engagement/lib/activity";
import { formatDuration } from "@/features/engagement/lib/durations";
import { useLiveVisitStore } from "@/features/engagement/stores/liveVisits";
import { MediaImage } from "@/features/media/components/MediaImage";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatDateTime } from "@/lib/dates";
import { joinDetails } from "@/lib/text";

const SYMBOLS = {
  opened: { icon: EyeIcon, tone: "secondary", className: "bg-gray-3" },
  accepted: { icon: CheckCircleIcon, tone: "success", className: "bg-success/10" },
  changesRequested: { icon: ChatTextIcon, tone: "accent", className: "bg-accent-3" },
} as const;

function getSubject(entry: ActivityEntry, productName: string | undefined): string | null {
  if (entry.quotationNumber) {
    return entry.noteExcerpt ? `“${entry.noteExcerpt}”` : entry.quotationNumber;
  }
  const name = productName ?? "A light that has left the catalog";
  return entry.productCount > 1 ? `${name} and ${entry.productCount - 1} more` : name;
}

export function ActivityRow({ entry, isUnread }: { entry: ActivityEntry; isUnread: boolean }) {
  const product = useDocument("products", entry.productId);
  const isLive = useLiveVisitStore(({ visits }) => visits.has(entry.id));
  const now = useWorkspace().getNow();
  const symbol = SYMBOLS[entry.kind];
  const title = getActivityTitle(entry);
  const subject = getSubject(entry, product?.name);
  const timing = joinDetails([
    isLive ? "Viewing now" : formatDateTime(entry.at, now),
    entry.seconds > 0 && formatDuration(entry.seconds),
  ]);
  return (
    <Pressable
      role="button"
      aria-label={[isUnread && "New", title, subject, timing].filter(Boolean).join(", ")}
      disabled={!entry.quotationId && !product}
      onPress={() => router.navigate(getActivityHref(entry))}
      className="flex-row items-center gap-3 px-3.5 py-3 active:bg-gray-3"
    >
      {product ? (
        <MediaImage
          url={product.renderImageUrls[0] ?? product.catalogImageUrls[0]}
          size="thumbnail"
          className="h-11 w-11 rounded-[10px]"
        />
      ) : (
        <View className={`h-11 w-11 items-center justify-center rounded-full ${symbol.className}`}>
          <Icon source={symbol.icon} size={22} tone={symbol.tone} />
        </View>
      )}
      <View className="flex-1">
        <Text weight={isUnread ? "semibold" : "medium"} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {subject}
        </Text>
        <Text
          variant="caption"
          tone={isLive ? "success" : "secondary"}
          weight={isLive ? "semibold" : "regular"}
        >
          {timing}
        </Text>
      </View>
      {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-accent-9" />}
    </Pressable>
  );
}
