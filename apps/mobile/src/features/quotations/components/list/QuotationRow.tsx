import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Quotation } from "@/api/types";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { MediaImage } from "@/features/media/components/MediaImage";
import { formatRupees } from "@/lib/money";
import { getCoverImageUrl, NO_CUSTOMER_LABEL } from "../../lib/listing";
import { STATE_LABELS } from "../../lib/states";
import { QuotationStateBadge } from "../QuotationStateBadge";

interface QuotationRowProps {
  quotation: Quotation;
  customerName: string | undefined;
  activity: string;
  /** Draws attention to `activity`. */
  isHighlighted?: boolean;
  /** True while the server lacks a change. */
  isPending?: boolean;
  /** Can replace the element that shows `activity`. */
  renderActivity?: (activity: ReactNode) => ReactNode;
  onPress: () => void;
}

export function QuotationRow({
  quotation,
  customerName = NO_CUSTOMER_LABEL,
  activity,
  isHighlighted,
  isPending,
  renderActivity = (element) => element,
  onPress,
}: QuotationRowProps) {
  const { number, state, grandTotal, customerId } = quotation;
  const total = formatRupees(grandTotal);
  const labels = [customerName, number, total, STATE_LABELS[state], activity];
  return (
    <Pressable
      role="button"
      aria-label={[...labels, ...(isPending ? ["Not synced yet"] : [])].join(", ")}
      onPress={onPress}
      className="flex-row items-center gap-3 p-3 active:bg-gray-2"
    >
      <MediaImage
        url={getCoverImageUrl(quotation)}
        size="thumbnail"
        className="h-12 w-12 rounded-xl"
      />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap gap-x-2">
          <Text
            weight="medium"
            tone={customerId ? "primary" : "secondary"}
            numberOfLines={2}
            className="min-w-[40%] flex-1"
          >
            {customerName}
          </Text>
          <Text weight="semibold" tabular>
            {total}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row">
            {renderActivity(
              <Text
                variant="caption"
                tone={isHighlighted ? "accent" : "secondary"}
                weight={isHighlighted ? "medium" : "regular"}
                numberOfLines={2}
                className="shrink"
              >
                {activity}
              </Text>,
            )}
          </View>
          {isPending && <Icon source={CloudArrowUpIcon} size={18} tone="secondary" />}
          <QuotationStateBadge state={state} />
        </View>
      </View>
    </Pressable>
  );
}
