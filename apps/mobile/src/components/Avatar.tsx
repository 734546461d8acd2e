import { View } from "react-native";
import { Text } from "@/components/Text";
import { getInitials } from "@/lib/text";

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-3"
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
