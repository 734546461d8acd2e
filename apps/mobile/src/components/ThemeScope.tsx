import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type ColorScheme, ColorSchemeContext, createColorVariables, PALETTES } from "@/lib/theme";

const COLOR_VARIABLES = {
  light: vars(createColorVariables(PALETTES.light)),
  dark: vars(createColorVariables(PALETTES.dark)),
};

/** Applies `scheme` to the classes and the `usePalette` calls of its descendants. */
export function ThemeScope({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
