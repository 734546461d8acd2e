import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useDevice } from "@/services";

interface RadioRowProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ title, description, isSelected, onSelect }: RadioRowProps) {
  const { haptics } = useDevice();
  return (
    <Pressable
      role="radio"
      aria-label={description ? `${title}, ${description}` : title}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onSelect();
      }}
      className={`min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 active:opacity-70 ${isSelected ? "bg-accent-3" : ""}`}
    >
      <Icon
        source={isSelected ? CheckCircleIcon : CircleIcon}
        size={24}
        tone={isSelected ? "accent" : "secondary"}
        weight={isSelected ? "fill" : "regular"}
      />
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
