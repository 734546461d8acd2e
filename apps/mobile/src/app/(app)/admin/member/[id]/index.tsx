import { useLocalSearchParams } from "expo-router";
import { MemberQuotationsScreen } from "@/features/quotations/components/readOnly/MemberQuotationsScreen";

export default function MemberQuotationsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberQuotationsScreen memberId={id} />;
}
