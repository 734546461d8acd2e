import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import { type PressAction, usePressAction } from "@/components/usePressAction";
import { type Tone, usePalette } from "@/lib/theme";

const ROW_CLASS_NAME = "min-h-[52px] flex-row items-center gap-3 px-4 py-2.5";

interface RowProps {
  title: string;
  description?: string;
  value?: string;
  icon?: IconSource;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: PressAction;
}

export function Row({
  title,
  description,
  value,
  icon,
  leading,
  trailing,
  tone = "primary",
  hasChevron,
  disabled,
  onPress,
}: RowProps) {
  const { handlePress, isPending } = usePressAction(onPress);
  const palette = usePalette();
  const content = (
    <>
      {icon ? <Icon source={icon} size={22} tone={tone} /> : leading}
      <View className="flex-1">
        <Text weight="medium" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="secondary" tabular numberOfLines={2} className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {isPending ? <ActivityIndicator color={palette.gray[10]} /> : trailing}
      {hasChevron && <Icon source={CaretRightIcon} size={16} tone="secondary" weight="bold" />}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={[title, description, value].filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={handlePress}
      className={`${ROW_CLASS_NAME} active:bg-gray-3 ${disabled ? "opacity-40" : ""}`}
    >
      {content}
    </Pressable>
  );
}
