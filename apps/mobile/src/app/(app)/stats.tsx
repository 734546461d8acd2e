import { MyStatsScreen } from "@/features/stats/components/MyStatsScreen";

export default function MyStatsRoute() {
  return <MyStatsScreen />;
}
