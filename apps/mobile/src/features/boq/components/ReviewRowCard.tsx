import { useRecyclingState } from "@shopify/flash-list";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { PencilSimpleLineIcon } from "phosphor-react-native/src/icons/PencilSimpleLine";
import { QuestionIcon } from "phosphor-react-native/src/icons/Question";
import { memo } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Badge, type BadgeTone } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Stepper } from "@/components/Stepper";
import { Text } from "@/components/Text";
import { MediaImage } from "@/features/media/components/MediaImage";
import { useDocument } from "@/features/sync/hooks/useDocument";
import type { ReviewActions } from "../hooks/useReviewActions";
import { getCustomItemName, getRowStatus, type ReviewRow, type RowStatus } from "../lib/reviewRows";

/** Below this width, in points of unscaled text, the quantity moves under the product. */
const MIN_SINGLE_LINE_WIDTH = 360;
const BADGES: Record<RowStatus, { label: string; tone: BadgeTone }> = {
  matched: { label: "Matched", tone: "success" },
  doubtful: { label: "Check this", tone: "accent" },
  custom: { label: "Custom item", tone: "info" },
  unmatched: { label: "Unmatched", tone: "error" },
  missingQty: { label: "Enter quantity", tone: "error" },
};

function describeDoubt({ isProductDoubtful, isQtyDoubtful }: ReviewRow): string {
  if (!isQtyDoubtful) return "Is this the right product?";
  return isProductDoubtful
    ? "Check the product and the quantity."
    : "The quantity was hard to read.";
}

interface ReviewRowCardProps {
  row: ReviewRow;
  index: number;
  actions: ReviewActions;
  onChooseProduct: (rowId: string) => void;
  onOpenMenu: (rowId: string) => void;
}

export const ReviewRowCard = memo(function ReviewRowCard({
  row,
  index,
  actions,
  onChooseProduct,
  onOpenMenu,
}: ReviewRowCardProps) {
  const product = useDocument("products", row.productId);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [row.id]);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const status = getRowStatus(row, product);
  const name = product?.name ?? (row.isCustom ? getCustomItemName(row) : "Choose a product");
  const printedText = isExpanded ? row.source?.rawText : row.source?.summary;

  return (
    <Card className="mb-2.5">
      <View className="flex-row items-start bg-gray-3">
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 flex-1 justify-center py-2 pl-3.5 active:opacity-60"
        >
          <Text variant="caption" tone="secondary" numberOfLines={isExpanded ? undefined : 2}>
            {row.source ? `“${printedText}”` : "Added by you"}
          </Text>
        </Pressable>
        <IconButton
          icon={DotsThreeIcon}
          label={`Options for row ${index + 1}`}
          variant="plain"
          onPress={() => onOpenMenu(row.id)}
        />
      </View>
      <View className={`gap-2 p-3 ${isNarrow ? "items-end" : "flex-row items-center"}`}>
        <Pressable
          role="button"
          aria-label={`Row ${index + 1}: ${name}, ${BADGES[status].label}`}
          onPress={() => onChooseProduct(row.id)}
          className={`flex-row items-center gap-3 active:opacity-60 ${isNarrow ? "self-stretch" : "flex-1"}`}
        >
          {product ? (
            <MediaImage
              url={product.catalogImageUrls[0] ?? product.renderImageUrls[0]}
              size="thumbnail"
              className="h-12 w-12 rounded-xl"
            />
          ) : (
            <View className="h-12 w-12 items-center justify-center rounded-xl bg-gray-3">
              <Icon source={row.isCustom ? PencilSimpleLineIcon : QuestionIcon} />
            </View>
          )}
          <View className="flex-1 items-start gap-1">
            <Text weight="medium" numberOfLines={2}>
              {name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Badge {...BADGES[status]} />
              {product && (
                <Text variant="footnote" tone="secondary" numberOfLines={1}>
                  {product.modelNo}
                </Text>
              )}
            </View>
          </View>
        </Pressable>
        <Stepper
          // The list recycles this card, and half-typed text must not follow it to another row.
          key={row.id}
          label={`quantity of row ${index + 1}`}
          value={row.qty}
          onChange={(qty) => actions.setQuantity(row.id, qty)}
        />
      </View>
      {status === "doubtful" && (
        <View className="flex-row items-center border-gray-5 border-t pl-3.5">
          <Text variant="caption" tone="secondary" className="flex-1 py-1">
            {describeDoubt(row)}
          </Text>
          <Button
            label="Looks right"
            accessibilityLabel={`Row ${index + 1} looks right`}
            variant="text"
            size="small"
            onPress={() => actions.confirmRow(row.id)}
          />
        </View>
      )}
    </Card>
  );
});
