import { useLocalSearchParams } from "expo-router";
import { VersionsScreen } from "@/features/quotations/components/readOnly/VersionsScreen";

export default function VersionsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VersionsScreen quotationId={id} />;
}
