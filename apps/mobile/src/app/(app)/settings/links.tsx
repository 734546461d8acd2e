import { useLocalSearchParams } from "expo-router";
import { SharedLinksScreen } from "@/features/sharing/components/SharedLinksScreen";

export default function SharedLinksRoute() {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return <SharedLinksScreen memberId={memberId} />;
}
