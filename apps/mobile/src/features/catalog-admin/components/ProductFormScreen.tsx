import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import type { Product } from "@/api/types";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { navigateBack } from "@/lib/navigation";
import { useProductForm } from "../hooks/useProductForm";
import { ImageGallery } from "./ImageGallery";
import { ExtraSpecFields, IdentityFields, PriceFields, SpecFields } from "./ProductFields";

/** Creates a product unless `product` is given. */
export function ProductFormScreen({ product }: { product?: Product }) {
  const form = useProductForm(product);
  const saveLabel = product ? "Save changes" : "Add product";
  return (
    <Screen
      title={product ? "Edit product" : "New product"}
      subtitle={product?.modelNo}
      actions={
        product && (
          <IconButton icon={TrashIcon} label="Delete product" onPress={form.confirmDelete} />
        )
      }
      footer={
        <Button
          label={form.isUploading ? "Uploading pictures" : saveLabel}
          isBusy={form.isUploading}
          onPress={form.submit}
        />
      }
    >
      <ScreenScrollView>
        <ImageGallery
          noun="Catalog photo"
          footnote="Scan finds the product by these."
          {...form.photos}
        />
        <ImageGallery
          noun="Client render"
          footnote="Clients see the first one on links and PDFs."
          {...form.renders}
        />
        <IdentityFields control={form.control} />
        <PriceFields control={form.control} />
        <SpecFields control={form.control} />
        <ExtraSpecFields control={form.control} />
      </ScreenScrollView>
    </Screen>
  );
}

export function EditProductScreen({ productId }: { productId: string }) {
  const stored = useDocument("products", productId);
  // The form keeps the copy that it opened with, so that a sync never discards what was typed.
  const [original, setOriginal] = useState(stored);
  if (stored && !original) setOriginal(stored);
  if (original) return <ProductFormScreen product={original} />;
  return (
    <Screen title="Edit product">
      <EmptyState title="Product not found" message="It may have been deleted.">
        <Button label="Back to the catalog" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
