import { router } from "expo-router";
import { BasketIcon } from "phosphor-react-native/src/icons/Basket";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { View } from "react-native";
import type { Product } from "@/api/types";
import { Button } from "@/components/Button";
import { CardSegment, RowGroup } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { Row } from "@/components/Row";
import { SectionHeader } from "@/components/Section";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useBasket } from "@/features/basket/hooks/useBasket";
import { useBasketProducts } from "@/features/basket/hooks/useBasketProducts";
import { useConvertBasket } from "@/features/basket/hooks/useConvertBasket";
import { ProductRow } from "@/features/catalog/components/ProductRow";
import { useExportLookbookPdf } from "@/features/pdf/hooks/useExportLookbookPdf";
import { useShareLookbook } from "@/features/sharing/hooks/useShareLookbook";
import { formatQuantity } from "@/lib/text";

function BasketActions({ products }: { products: Product[] }) {
  const convertBasket = useConvertBasket();
  const exportPdf = useExportLookbookPdf();
  return (
    <View className="pt-4">
      <RowGroup>
        <Row
          icon={FileTextIcon}
          title="Convert to quotation"
          description="Start a draft with one of each"
          hasChevron
          onPress={() => convertBasket(products)}
        />
        <Row
          icon={FilePdfIcon}
          title="Export PDF"
          description="Pictures and specs, without prices"
          hasChevron
          onPress={() => exportPdf(products)}
        />
      </RowGroup>
    </View>
  );
}

function EmptyBasketScreen() {
  return (
    <Screen title="Basket" isTab>
      <ScreenScrollView>
        <EmptyState
          icon={BasketIcon}
          title="Your basket is empty"
          message="Hold any light to collect it here, then send them all as one look-book."
        >
          <Button label="Browse the catalog" onPress={() => router.navigate("/catalog")} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function BasketScreen() {
  const products = useBasketProducts();
  const { removeProduct, clearBasket } = useBasket();
  const { shareLookbook } = useShareLookbook();

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Clear the basket?",
      message: "Look-books that you already shared stay as they are.",
      confirmLabel: "Clear basket",
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearBasket();
    }
  }

  if (products.length === 0) {
    return <EmptyBasketScreen />;
  }
  return (
    <Screen
      title="Basket"
      isTab
      actions={<Button label="Clear" variant="secondary" size="small" onPress={confirmClear} />}
      floatingAction={
        <Button
          label="Share look-book link"
          icon={LinkIcon}
          isFloating
          onPress={() => shareLookbook(products.map(({ id }) => id))}
        />
      }
    >
      <ScreenList
        data={products}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <SectionHeader
            title={formatQuantity(products.length, "light")}
            detail="Clients see no prices"
          />
        }
        ListFooterComponent={<BasketActions products={products} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === products.length - 1}>
            <ProductRow
              product={item}
              trailing={
                <IconButton
                  icon={XIcon}
                  label={`Remove ${item.name}`}
                  variant="plain"
                  onPress={() => removeProduct(item)}
                />
              }
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
