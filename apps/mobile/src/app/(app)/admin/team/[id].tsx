import { useLocalSearchParams } from "expo-router";
import { MemberScreen } from "@/features/team/components/MemberScreen";

export default function MemberRoute() {
  return <MemberScreen memberId={useLocalSearchParams<{ id: string }>().id} />;
}
