import { useLocalSearchParams } from "expo-router";
import { BoqScreen } from "@/features/boq/components/BoqScreen";

export default function BoqRoute() {
  const { quotationId } = useLocalSearchParams<{ quotationId: string }>();
  return <BoqScreen quotationId={quotationId} />;
}
