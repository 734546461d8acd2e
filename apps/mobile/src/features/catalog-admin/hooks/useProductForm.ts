import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { UserFacingError } from "@/api/errors";
import type { Product } from "@/api/types";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { showToast } from "@/components/overlay/toasts";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { useFormSubmit } from "@/components/useFormSubmit";
import { useDevice } from "@/services";
import { getProductFormInput, type ProductContent, productFormSchema } from "../lib/productForm";
import { useImageUploads } from "./useImageUploads";
import { useProductActions } from "./useProductActions";

type Form = ReturnType<typeof useTypedForm>;

function useTypedForm(product: Product | undefined) {
  return useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: getProductFormInput(product),
  });
}

function useGallery(form: Form, name: "catalogImageUrls" | "renderImageUrls") {
  const urls = useWatch({ control: form.control, name });
  const onChange = (update: (urls: string[]) => string[]): void =>
    form.setValue(name, update(form.getValues(name)), { shouldDirty: true });
  const imageUploads = useImageUploads((url) => onChange((all) => [...all, url]));
  return { urls, onChange, imageUploads };
}

/** `product` is undefined for a new product. */
export function useProductForm(product: Product | undefined) {
  const { haptics } = useDevice();
  const form = useTypedForm(product);
  const photos = useGallery(form, "catalogImageUrls");
  const renders = useGallery(form, "renderImageUrls");
  const { saveProduct, deleteProduct } = useProductActions(product);
  const uploads = [...photos.imageUploads.uploads, ...renders.imageUploads.uploads];
  const closeScreen = useDiscardGuard(form.formState.isDirty || uploads.length > 0);

  async function saveContent(content: ProductContent): Promise<void> {
    if (uploads.length > 0) {
      throw new UserFacingError("Retry or remove the pictures that failed to upload.");
    }
    await saveProduct(content);
    haptics.playSuccess();
    showToast({ message: `${content.modelNo} ${product ? "saved" : "added"}`, tone: "success" });
    closeScreen();
  }

  async function confirmDelete(): Promise<void> {
    if (!product) return;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${product.modelNo}?`,
      message: "It leaves the catalog for everyone. Quotations that have it stay as they are.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProduct(product);
    showToast({ message: `${product.modelNo} deleted` });
    closeScreen();
  }

  return {
    control: form.control,
    photos,
    renders,
    isUploading: photos.imageUploads.isBusy || renders.imageUploads.isBusy,
    submit: useFormSubmit(form, saveContent),
    confirmDelete,
  };
}
