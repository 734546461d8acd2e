import { Tabs } from "expo-router/js-tabs";
import { BasketIcon } from "phosphor-react-native/src/icons/Basket";
import { DotsThreeCircleIcon } from "phosphor-react-native/src/icons/DotsThreeCircle";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { LampPendantIcon } from "phosphor-react-native/src/icons/LampPendant";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type Tab, TabBar } from "@/components/TabBar";
import { useBasketProducts } from "@/features/basket/hooks/useBasketProducts";

interface MainTabBarProps {
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

function MainTabBar(props: MainTabBarProps) {
  const tabs: Tab[] = [
    { name: "index", label: "Search", icon: MagnifyingGlassIcon },
    { name: "catalog", label: "Catalog", icon: LampPendantIcon },
    { name: "basket", label: "Basket", icon: BasketIcon, badgeCount: useBasketProducts().length },
    { name: "quotations", label: "Quotations", icon: FileTextIcon },
    { name: "more", label: "More", icon: DotsThreeCircleIcon },
  ];
  return <TabBar tabs={tabs} {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <MainTabBar
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    />
  );
}
