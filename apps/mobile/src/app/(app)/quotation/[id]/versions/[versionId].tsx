import { useLocalSearchParams } from "expo-router";
import { VersionScreen } from "@/features/quotations/components/readOnly/VersionScreen";

export default function VersionRoute() {
  const { id, versionId } = useLocalSearchParams<{ id: string; versionId: string }>();
  return <VersionScreen quotationId={id} versionId={versionId} />;
}
