import type { ReactNode } from "react";
import { Pressable, ScrollView } from "react-native";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useDevice } from "@/services";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconSource;
  trailingIcon?: IconSource;
}

export function Chip({ label, onPress, isSelected = false, icon, trailingIcon }: ChipProps) {
  const { haptics } = useDevice();
  const tone = isSelected ? "inverse" : "primary";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={4}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      className={`min-h-9 max-w-64 flex-row items-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${isSelected ? "border-gray-12 bg-gray-12" : "border-gray-5 bg-card"}`}
    >
      {icon && <Icon source={icon} size={15} tone={tone} weight="bold" />}
      <Text
        weight="medium"
        tone={tone}
        numberOfLines={1}
        className="shrink"
        style={{ fontSize: 14 }}
      >
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size={14} tone={tone} weight="bold" />}
    </Pressable>
  );
}

/** Scrolls from edge to edge inside a parent that has the 16-point screen padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {children}
    </ScrollView>
  );
}
