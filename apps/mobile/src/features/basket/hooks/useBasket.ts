import type { Product } from "@/api/types";
import { showToast } from "@/components/overlay/toasts";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useDevice } from "@/services";

const MAX_PRODUCT_COUNT = 200;

/** The basket's actions. Each gives its own haptic and toast. */
export function useBasket() {
  const workspace = useWorkspace();
  const ownerId = useCurrentUser().id;
  const { haptics } = useDevice();

  function getProductIds(): string[] {
    const productIds = workspace.getDocument("baskets", ownerId)?.productIds ?? [];
    // During the first sync a missing product may only be late, so its id must be kept.
    return workspace.getSyncStatus().firstSync
      ? productIds
      : productIds.filter((id) => workspace.getDocument("products", id));
  }

  async function updateProductIds(update: (productIds: string[]) => string[]): Promise<void> {
    await workspace.upsertDocument("baskets", ownerId, (basket) => ({
      id: ownerId,
      ownerId,
      version: 0,
      revision: 0,
      updatedAt: workspace.createTimestamp(),
      deleted: false,
      ...basket,
      productIds: [...new Set(update(getProductIds()))].slice(0, MAX_PRODUCT_COUNT),
    }));
  }

  async function addProduct(product: Product): Promise<void> {
    const productIds = getProductIds();
    if (productIds.includes(product.id)) {
      haptics.playSelection();
      showToast({ message: "Already in your basket", tone: "info" });
      return;
    }
    if (productIds.length >= MAX_PRODUCT_COUNT) {
      haptics.playWarning();
      showToast({ message: `A basket holds up to ${MAX_PRODUCT_COUNT} lights`, tone: "error" });
      return;
    }
    await updateProductIds((ids) => [...ids, product.id]);
    haptics.playSuccess();
    const undo = () => updateProductIds((ids) => ids.filter((id) => id !== product.id));
    showToast({ message: "Added to basket", actions: [{ label: "Undo", onPress: undo }] });
  }

  async function removeProduct(product: Product): Promise<void> {
    const index = getProductIds().indexOf(product.id);
    await updateProductIds((ids) => ids.filter((id) => id !== product.id));
    haptics.playSelection();
    const undo = () =>
      updateProductIds((ids) => [...ids.slice(0, index), product.id, ...ids.slice(index)]);
    showToast({ message: "Removed from basket", actions: [{ label: "Undo", onPress: undo }] });
  }

  async function clearBasket({
    message = "Basket cleared",
    undoLabel = "Undo",
  } = {}): Promise<void> {
    const clearedIds = getProductIds();
    await updateProductIds(() => []);
    const undo = () => updateProductIds((ids) => [...clearedIds, ...ids]);
    showToast({ message, actions: [{ label: undoLabel, onPress: undo }] });
  }

  return { addProduct, removeProduct, clearBasket };
}
