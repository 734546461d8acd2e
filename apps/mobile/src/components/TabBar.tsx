import { LinearGradient } from "expo-linear-gradient";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import { applyOpacity, FLOATING_SHADOW, usePalette } from "@/lib/theme";

const TAB_BAR_HEIGHT = 62;
const MIN_BOTTOM_MARGIN = 12;

export interface Tab {
  name: string;
  label: string;
  icon: IconSource;
  badgeCount?: number;
}

/** The distance from the bottom of the window to the top of the tab bar. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN) + TAB_BAR_HEIGHT;
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const tone = isSelected ? "accent" : "secondary";
  return (
    <Pressable
      role="tab"
      aria-label={tab.badgeCount ? `${tab.label}, ${tab.badgeCount}` : tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-w-12 grow items-center justify-center gap-0.5 rounded-full px-1.5 active:opacity-60 ${isSelected ? "bg-accent-3" : ""}`}
    >
      <View>
        <Icon source={tab.icon} size={23} tone={tone} weight={isSelected ? "fill" : "regular"} />
        {tab.badgeCount ? (
          <View className="absolute -top-1.5 left-3.5 h-[17px] min-w-[17px] items-center justify-center rounded-full bg-accent-9 px-1">
            <Text
              weight="bold"
              tone="onAccent"
              allowFontScaling={false}
              style={{ fontSize: 11, lineHeight: 14 }}
            >
              {tab.badgeCount}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        weight="semibold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: 11, lineHeight: 14 }}
      >
        {tab.label}
      </Text>
    </Pressable>
  );
}

interface TabBarProps {
  tabs: readonly Tab[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps) {
  const { background } = usePalette();
  const inset = useTabBarInset();
  return (
    <>
      <LinearGradient
        colors={[applyOpacity(background, 0), applyOpacity(background, 0.9), background]}
        style={{
          position: "absolute",
          left: 0,
          right: 0,
          bottom: 0,
          height: inset + 12,
          pointerEvents: "none",
        }}
      />
      <View
        role="tablist"
        aria-label="Main"
        className="absolute inset-x-4 flex-row rounded-full border border-gray-5 bg-card p-1"
        style={[FLOATING_SHADOW, { height: TAB_BAR_HEIGHT, bottom: inset - TAB_BAR_HEIGHT }]}
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </View>
    </>
  );
}
