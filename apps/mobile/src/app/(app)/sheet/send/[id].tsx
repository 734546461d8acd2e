import { useLocalSearchParams } from "expo-router";
import { SendQuotationSheet } from "@/features/sharing/components/SendQuotationSheet";

export default function SendQuotationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SendQuotationSheet quotationId={id} />;
}
