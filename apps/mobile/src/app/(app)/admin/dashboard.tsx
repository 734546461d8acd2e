import { DashboardScreen } from "@/features/stats/components/DashboardScreen";

export default function DashboardRoute() {
  return <DashboardScreen />;
}
