import { useLocalSearchParams } from "expo-router";
import { EditProductScreen } from "@/features/catalog-admin/components/ProductFormScreen";

export default function EditProductRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditProductScreen key={id} productId={id} />;
}
