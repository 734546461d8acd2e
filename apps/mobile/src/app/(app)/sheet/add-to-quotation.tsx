import { useLocalSearchParams } from "expo-router";
import { AddToQuotationSheet } from "@/features/quotations/components/picker/AddToQuotationSheet";

export default function AddToQuotationRoute() {
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  return <AddToQuotationSheet productId={productId} />;
}
