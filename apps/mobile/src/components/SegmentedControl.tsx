import { useContext } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import { ColorSchemeContext } from "@/lib/theme";
import { useDevice } from "@/services";

const MIN_WIDTH_FOR_ICONS = 360;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconSource }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { haptics } = useDevice();
  const { width, fontScale } = useWindowDimensions();
  const selectedClassName = useContext(ColorSchemeContext) === "dark" ? "bg-gray-6" : "bg-card";
  const showsIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-gray-4 p-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? "primary" : "secondary";
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
            className={`min-h-[38px] flex-1 flex-row items-center justify-center gap-1.5 rounded-full px-1 active:opacity-70 ${isSelected ? selectedClassName : ""}`}
          >
            {showsIcons && option.icon && <Icon source={option.icon} size={17} tone={tone} />}
            <Text
              weight={isSelected ? "semibold" : "medium"}
              tone={tone}
              numberOfLines={1}
              className="shrink"
              style={{ fontSize: 14 }}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
