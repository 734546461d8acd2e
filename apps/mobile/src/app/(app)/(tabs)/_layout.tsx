import { TabNavigator } from "@/features/shell/components/TabNavigator";

export default TabNavigator;
