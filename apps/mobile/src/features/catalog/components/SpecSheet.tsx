import { BasketIcon } from "phosphor-react-native/src/icons/Basket";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork";
import type { ReactNode } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import type { Product } from "@/api/types";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/overlay/toasts";
import { Sheet } from "@/components/sheet/Sheet";
import { Text } from "@/components/Text";
import { type PressAction, usePressAction } from "@/components/usePressAction";
import { useBasket } from "@/features/basket/hooks/useBasket";
import { useBasketProducts } from "@/features/basket/hooks/useBasketProducts";
import { ProductGallery } from "@/features/catalog/components/ProductGallery";
import { SpecList } from "@/features/catalog/components/SpecList";
import { useRecordRecentProduct } from "@/features/catalog/hooks/useRecentProducts";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { formatRupeesShort } from "@/lib/money";
import { joinDetails } from "@/lib/text";
import { useDevice } from "@/services";

const MIN_WIDTH_FOR_BUTTON_ICON = 350;

interface SpecSheetActions {
  onShare: PressAction;
  onAddToQuotation: () => void;
}

function ProductHeading({ product }: { product: Product }) {
  const { sharing, haptics } = useDevice();
  const { handlePress: copyModelNo } = usePressAction(async () => {
    await sharing.copyText(product.modelNo);
    haptics.playSelection();
    showToast({ message: `Copied ${product.modelNo}` });
  });
  return (
    <View>
      <Pressable
        role="button"
        aria-label={`Copy model number ${product.modelNo}`}
        hitSlop={{ top: 10, bottom: 10 }}
        onPress={copyModelNo}
        className="min-h-6 max-w-full flex-row items-center gap-1.5 self-start active:opacity-60"
      >
        <Text variant="caption" tone="secondary" className="shrink">
          {joinDetails([product.brand, product.modelNo])}
        </Text>
        <Icon source={CopyIcon} size={15} tone="secondary" />
      </Pressable>
      <View className="flex-row gap-4">
        <Text role="heading" variant="heading" className="flex-1">
          {product.name}
        </Text>
        <View className="items-end">
          <Text variant="heading" tabular>
            {formatRupeesShort(product.price)}
          </Text>
          <Text variant="footnote" tone="secondary">
            + {product.gstRate}% GST
          </Text>
        </View>
      </View>
    </View>
  );
}

function ActionBar({
  product,
  onShare,
  onAddToQuotation,
}: { product: Product } & SpecSheetActions) {
  const { addProduct, removeProduct } = useBasket();
  const isInBasket = useBasketProducts().some(({ id }) => id === product.id);
  const { width } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon={ShareNetworkIcon} label="Share" size="large" onPress={onShare} />
      <IconButton
        icon={BasketIcon}
        label={isInBasket ? "Remove from basket" : "Add to basket"}
        variant={isInBasket ? "selected" : "outline"}
        size="large"
        onPress={() => (isInBasket ? removeProduct(product) : addProduct(product))}
      />
      <Button
        label="Add to quotation"
        icon={width >= MIN_WIDTH_FOR_BUTTON_ICON ? PlusIcon : undefined}
        onPress={onAddToQuotation}
        className="flex-1"
      />
    </View>
  );
}

interface SpecSheetProps extends SpecSheetActions {
  productId: string;
  /** Shown between the heading and the specs. */
  note?: ReactNode;
}

export function SpecSheet({ productId, note, ...actions }: SpecSheetProps) {
  const product = useDocument("products", productId);
  useRecordRecentProduct(productId);

  if (!product) {
    return (
      <Sheet title="Spec sheet">
        <EmptyState
          title="No longer in the catalog"
          message="Quotations that hold this light keep its name, picture and price."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={product.name}
      layout="cover"
      footer={<ActionBar product={product} {...actions} />}
    >
      <ScrollView showsVerticalScrollIndicator={false} bounces={false}>
        <ProductGallery product={product} />
        <View className="gap-3 px-4 pt-3 pb-5">
          <ProductHeading product={product} />
          {note}
          <SpecList product={product} />
        </View>
      </ScrollView>
    </Sheet>
  );
}
