import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

interface HeadlineFigureProps {
  label: string;
  value: string;
  accessory?: ReactNode;
}

export function HeadlineFigure({ label, value, accessory }: HeadlineFigureProps) {
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-2">
      <View accessible role="group" aria-label={`${label}: ${value}`} className="gap-0.5">
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="title" tabular>
          {value}
        </Text>
      </View>
      <View className="pb-1.5">{accessory}</View>
    </View>
  );
}
