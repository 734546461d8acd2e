import { View } from "react-native";
import { Text } from "@/components/Text";
import { applyOpacity, useToneColor } from "@/lib/theme";

export type BadgeTone = "secondary" | "accent" | "success" | "info" | "error";

/** A state, as a coloured dot and its word. */
export function Badge({ label, tone }: { label: string; tone: BadgeTone }) {
  const color = useToneColor(tone);
  return (
    <View
      className="flex-row items-center gap-1.5 rounded-full px-2.5 py-[3px]"
      style={{ backgroundColor: applyOpacity(color, 0.11) }}
    >
      <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="footnote" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
