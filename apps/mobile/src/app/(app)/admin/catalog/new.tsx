import { ProductFormScreen } from "@/features/catalog-admin/components/ProductFormScreen";

export default function NewProductRoute() {
  return <ProductFormScreen />;
}
