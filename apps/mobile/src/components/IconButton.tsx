import { ActivityIndicator, Pressable } from "react-native";
import { Icon, type IconSource } from "@/components/Icon";
import { type PressAction, usePressAction } from "@/components/usePressAction";
import { useToneColor } from "@/lib/theme";

const VARIANTS = {
  outline: { className: "border border-gray-5 bg-card active:bg-gray-3", tone: "primary" },
  primary: { className: "bg-accent-9 active:bg-accent-10", tone: "onAccent" },
  selected: { className: "bg-accent-3 active:bg-accent-4", tone: "accent" },
  plain: { className: "active:bg-gray-4", tone: "secondary" },
  onPhoto: { className: "bg-black/55 active:bg-black/75", tone: "onPhoto" },
} as const;

interface IconButtonProps {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress: PressAction;
  variant?: keyof typeof VARIANTS;
  /** `large` matches the height of a regular Button. */
  size?: "regular" | "large";
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outline",
  size = "regular",
  disabled,
}: IconButtonProps) {
  const { handlePress, isPending } = usePressAction(onPress);
  const { className, tone } = VARIANTS[variant];
  const color = useToneColor(tone);
  const isFilled = variant === "primary" || variant === "selected";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      className={`items-center justify-center rounded-full ${size === "large" ? "h-[52px] w-[52px]" : "h-11 w-11"} ${className} ${disabled ? "opacity-40" : ""}`}
    >
      {isPending ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon
          source={icon}
          size={size === "large" ? 22 : 20}
          tone={tone}
          weight={isFilled ? "fill" : "regular"}
        />
      )}
    </Pressable>
  );
}
