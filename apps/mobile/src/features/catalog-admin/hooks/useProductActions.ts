import { useState } from "react";
import { UserFacingError } from "@/api/errors";
import type { Product } from "@/api/types";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useApi, useDevice } from "@/services";
import { getEditedFields, type ProductContent } from "../lib/productForm";

/** Writes go straight to the server, which alone knows whether a model number is free. */
export function useProductActions(original: Product | undefined) {
  const api = useApi();
  const workspace = useWorkspace();
  // Fixed for the form's lifetime, so that saving again after a lost reply makes no second product.
  const [newId] = useState(useDevice().createUuid);

  async function putProduct(product: Product): Promise<void> {
    const editTime = Math.max(workspace.getNow().getTime(), Date.parse(product.updatedAt) + 1);
    const updatedAt = new Date(editTime).toISOString();
    const { conflict } = await api.sync.putDocument("products", { ...product, updatedAt });
    await workspace.syncNow();
    if (conflict === "lost") {
      throw new UserFacingError("Someone else just changed this product. Try again.");
    }
  }

  function getLatest(product: Product): Product {
    return workspace.getDocument("products", product.id) ?? product;
  }

  return {
    saveProduct(content: ProductContent): Promise<void> {
      if (original) {
        return putProduct({ ...getLatest(original), ...getEditedFields(original, content) });
      }
      const updatedAt = workspace.createTimestamp();
      return putProduct({
        ...content,
        id: newId,
        version: 0,
        revision: 0,
        deleted: false,
        updatedAt,
      });
    },
    deleteProduct: (product: Product) => putProduct({ ...getLatest(product), deleted: true }),
  };
}
