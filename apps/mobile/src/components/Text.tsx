import { memo } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { FONT_FAMILIES, MAX_FONT_SCALE, type Tone, useToneColor } from "@/lib/theme";

const { regular, semibold, bold, serif } = FONT_FAMILIES;

const VARIANTS = StyleSheet.create({
  wordmark: { fontFamily: serif, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  subheading: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
});

// NativeWind drops the tabular-nums class on phones.
const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: "regular" | "medium" | "semibold" | "bold";
  tone?: Tone;
  /** Gives every digit the same width. Use it for amounts and counts. */
  tabular?: boolean;
}

export const Text = memo(function Text({
  variant = "body",
  weight,
  tone = "primary",
  tabular,
  style,
  ...props
}: TextProps) {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        VARIANTS[variant],
        { color },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
});
