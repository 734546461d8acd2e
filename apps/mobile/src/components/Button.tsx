import { ActivityIndicator, Pressable } from "react-native";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import { type PressAction, usePressAction } from "@/components/usePressAction";
import { FLOATING_SHADOW, useToneColor } from "@/lib/theme";

const VARIANTS = {
  primary: { className: "bg-accent-9 active:bg-accent-10", tone: "onAccent" },
  secondary: { className: "border border-gray-5 bg-card active:bg-gray-3", tone: "primary" },
  destructive: { className: "border border-gray-5 bg-card active:bg-gray-3", tone: "error" },
  text: { className: "active:opacity-60", tone: "accent" },
} as const;

interface ButtonProps {
  label: string;
  onPress: PressAction;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: IconSource;
  isBusy?: boolean;
  disabled?: boolean;
  isFloating?: boolean;
  accessibilityLabel?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isBusy,
  disabled,
  isFloating,
  accessibilityLabel,
  className = "",
}: ButtonProps) {
  const { handlePress, isPending } = usePressAction(onPress);
  const { className: variantClassName, tone } = VARIANTS[variant];
  const color = useToneColor(tone);
  const showsSpinner = Boolean(isBusy) || isPending;
  const sizeClassName = size === "small" ? "min-h-11 px-3.5" : "min-h-[52px] px-4";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={showsSpinner}
      disabled={disabled || isBusy}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1.5 ${sizeClassName} ${variantClassName} ${disabled ? "opacity-40" : ""} ${className}`}
      style={isFloating && FLOATING_SHADOW}
    >
      {showsSpinner ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon source={icon} size={18} tone={tone} weight="bold" />
      )}
      <Text
        weight="semibold"
        tone={tone}
        className="shrink text-center"
        style={{ fontSize: size === "small" ? 14 : 16 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
