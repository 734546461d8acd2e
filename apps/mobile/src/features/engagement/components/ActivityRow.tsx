import { format } from "date-fns/format";
import { router } from "expo-router";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { Pressable, View } from "react-native";
import type { ActivityEntry } from "@/api/engagement";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { getActivityHref, getActivityTitle } from "@/features/engagement/lib/activity";
import { formatDuration } from "@/features/engagement/lib/durations";
import { useLiveVisitStore } from "@/features/engagement/stores/liveVisits";
import { MediaImage } from "@/features/media/components/MediaImage";
import { useDocument, useDocumentSelector } from "@/features/sync/hooks/useDocument";
import { joinDetails } from "@/lib/text";

const RESPONSES = {
  accepted: {
    label: "Accepted",
    icon: CheckCircleIcon,
    tone: "success",
    className: "bg-success/10",
  },
  changesRequested: {
    label: "Asked for changes",
    icon: ChatTextIcon,
    tone: "accent",
    className: "bg-accent-3",
  },
} as const;
const LINK_NAMES = { quotation: "Your client", lookbook: "Look-book", product: "Product link" };

function getDetail(entry: ActivityEntry, productName: string | undefined): string | null {
  if (entry.linkKind === "quotation") {
    return entry.noteExcerpt && `“${entry.noteExcerpt}”`;
  }
  const name = productName ?? "A light that has left the catalog";
  return entry.productCount > 1 ? `${name} and ${entry.productCount - 1} more` : name;
}

export function ActivityRow({ entry, isUnread }: { entry: ActivityEntry; isUnread: boolean }) {
  const product = useDocument("products", entry.productId);
  const quotationImageUrl = useDocumentSelector(
    "quotations",
    entry.quotationId,
    (quotation) => quotation?.items.find(({ imageUrls }) => imageUrls.length > 0)?.imageUrls[0],
  );
  const isLive = useLiveVisitStore(({ visits }) => visits.has(entry.id));
  const response = entry.kind === "opened" ? null : RESPONSES[entry.kind];
  const tone = response?.tone ?? (isLive ? "success" : "secondary");
  const action = joinDetails([
    response?.label ?? (isLive ? "Viewing now" : "Opened"),
    entry.seconds > 0 && formatDuration(entry.seconds),
  ]);
  const detail = getDetail(entry, product?.name);
  const time = format(entry.at, "h:mm aaa");
  return (
    <Pressable
      role="button"
      aria-label={[isUnread && "New", getActivityTitle(entry), detail, action, time]
        .filter(Boolean)
        .join(", ")}
      disabled={!entry.quotationId && !product}
      onPress={() => router.navigate(getActivityHref(entry))}
      className="flex-row gap-3 px-3.5 py-3 active:bg-gray-3"
    >
      {response ? (
        <View
          className={`h-11 w-11 items-center justify-center rounded-[10px] ${response.className}`}
        >
          <Icon source={response.icon} size={24} tone={response.tone} weight="fill" />
        </View>
      ) : (
        <MediaImage
          url={quotationImageUrl ?? product?.renderImageUrls[0] ?? product?.catalogImageUrls[0]}
          size="thumbnail"
          className="h-11 w-11 rounded-[10px]"
        />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {entry.customerName ?? LINK_NAMES[entry.linkKind]}
          </Text>
          <Text variant="footnote" tone="secondary" tabular>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="caption"
            tone={tone}
            weight={tone === "secondary" ? "regular" : "semibold"}
            className="flex-1"
          >
            {action}
          </Text>
          {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-accent-9" />}
        </View>
        {detail ? (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
