import { router } from "expo-router";
import type { PressableProps } from "react-native";
import type { Product } from "@/api/types";
import { showErrorToast } from "@/components/overlay/toasts";
import { useBasket } from "@/features/basket/hooks/useBasket";
import { formatRupeesShort } from "@/lib/money";

/** A tap opens the spec sheet, and a long press adds the product to the basket. */
export function useProductPressProps(product: Product, onOpen?: () => void): PressableProps {
  const { addProduct } = useBasket();
  const addToBasket = () => addProduct(product).catch(showErrorToast);
  return {
    role: "button",
    "aria-label": `${product.name}, ${product.modelNo}, ${formatRupeesShort(product.price)}`,
    accessibilityActions: [{ name: "longpress", label: "Add to basket" }],
    onAccessibilityAction: addToBasket,
    onLongPress: addToBasket,
    onPress() {
      onOpen?.();
      router.navigate(`/sheet/product/${product.id}`);
    },
  };
}
