import type { IconWeight, Icon as PhosphorIcon } from "phosphor-react-native";
import { memo } from "react";
import { type Tone, useToneColor } from "@/lib/theme";

export type IconSource = PhosphorIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  tone?: Tone;
  weight?: IconWeight;
}

export const Icon = memo(function Icon({
  source: Source,
  size = 20,
  tone = "primary",
  weight,
}: IconProps) {
  return <Source size={size} color={useToneColor(tone)} weight={weight} />;
});
