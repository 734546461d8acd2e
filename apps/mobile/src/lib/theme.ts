import { createContext, useContext } from "react";

export type ColorScheme = "light" | "dark";

const SHARED_COLORS = { onAccent: "#241600", packshot: "#F7F6F3" };

// biome-ignore format: one row per scale is easier to compare
export const PALETTES = {
  light: {
    gray: { 1: "#FAF9F6", 2: "#F4F2ED", 3: "#ECE9E2", 4: "#E4E0D7", 5: "#DCD7CC", 6: "#D1CBBE", 7: "#BFB8A9", 8: "#A39B8B", 9: "#7D7566", 10: "#696254", 11: "#4A4439", 12: "#1B1813" },
    accent: { 1: "#FFFCF5", 2: "#FFF6E0", 3: "#FFEDC2", 4: "#FFE2A0", 5: "#FFD67D", 6: "#F7C761", 7: "#EAB345", 8: "#D99B22", 9: "#FFB224", 10: "#F5A300", 11: "#8A5300", 12: "#452A06" },
    background: "#F4F2ED", card: "#FFFFFF", success: "#15793B", info: "#1D5FD1", error: "#C2301F",
    ...SHARED_COLORS,
  },
  dark: {
    gray: { 1: "#12100D", 2: "#191613", 3: "#2A2621", 4: "#2E2A24", 5: "#332E28", 6: "#3E3830", 7: "#4E473D", 8: "#696053", 9: "#8C8374", 10: "#A39A8A", 11: "#C4BCAE", 12: "#F3EFE7" },
    accent: { 1: "#171206", 2: "#221905", 3: "#3A290A", 4: "#47310A", 5: "#553B0C", 6: "#6B4E14", 7: "#85631F", 8: "#A87D28", 9: "#FFB224", 10: "#FFBF47", 11: "#FFCB66", 12: "#FFEBC4" },
    background: "#12100D", card: "#221F1A", success: "#5BD68A", info: "#7DB1FF", error: "#FF8B7B",
    ...SHARED_COLORS,
  },
};

export type Palette = (typeof PALETTES)[ColorScheme];

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  serif: "InstrumentSerif_400Regular",
} as const;

export const FLOATING_SHADOW = { boxShadow: "0 6px 20px rgba(27, 24, 19, 0.16)" } as const;

/** The layouts hold up to this multiple of the system's default text size. */
export const MAX_FONT_SCALE = 1.5;

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** The role of a text or icon colour. */
export type Tone =
  | "primary"
  | "secondary"
  | "accent"
  | "success"
  | "info"
  | "error"
  | "inverse"
  | "onAccent"
  | "onPhoto";

export function useToneColor(tone: Tone): string {
  const palette = usePalette();
  switch (tone) {
    case "primary":
      return palette.gray[12];
    case "secondary":
      return palette.gray[10];
    case "accent":
      return palette.accent[11];
    case "inverse":
      return palette.gray[1];
    case "onPhoto":
      return "#FFFFFF";
    default:
      return palette[tone];
  }
}

function toChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${toChannels(hexColor).join(", ")}, ${opacity})`;
}

/** Returns the CSS variables that tailwind.config.js refers to. */
export function createColorVariables(palette: Palette): Record<string, string> {
  const colors = Object.entries(palette).flatMap(([name, value]): [string, string][] =>
    typeof value === "string"
      ? [[name, value]]
      : Object.entries(value).map(([step, color]) => [`${name}-${step}`, color]),
  );
  return Object.fromEntries(
    colors.map(([name, color]) => [`--${name}`, toChannels(color).join(" ")]),
  );
}
