import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { Pressable, View } from "react-native";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import { type PressAction, usePressAction } from "@/components/usePressAction";

const VARIANTS = {
  notice: { className: "bg-accent-3", iconTone: "accent", textTone: "primary" },
  error: { className: "bg-error/10", iconTone: "error", textTone: "primary" },
  inverse: { className: "bg-gray-12", iconTone: "inverse", textTone: "inverse" },
} as const;

interface BannerProps {
  message: string;
  /** Bold words before `message`. */
  title?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  action?: { label: string; onPress: PressAction };
}

export function Banner({ message, title, variant = "notice", icon, action }: BannerProps) {
  const { className, iconTone, textTone } = VARIANTS[variant];
  const { handlePress } = usePressAction(action?.onPress);
  return (
    <View
      role={variant === "error" ? "alert" : "status"}
      className={`flex-row items-center gap-2.5 rounded-[14px] px-3.5 py-2.5 ${className}`}
    >
      <Icon
        source={icon ?? (variant === "error" ? WarningCircleIcon : InfoIcon)}
        size={18}
        tone={iconTone}
        weight="bold"
      />
      <Text variant="caption" tone={textTone} className="flex-1">
        {title ? (
          <Text variant="caption" weight="semibold" tone={textTone}>
            {title}{" "}
          </Text>
        ) : null}
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={handlePress}
          className="-my-2.5 -mr-3.5 min-h-11 justify-center pr-3.5 pl-1 active:opacity-60"
        >
          <Text variant="caption" weight="bold" tone={iconTone}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
