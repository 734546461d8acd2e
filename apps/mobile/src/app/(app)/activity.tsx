import { ActivityScreen } from "@/features/engagement/components/ActivityScreen";

export default function ActivityRoute() {
  return <ActivityScreen />;
}
