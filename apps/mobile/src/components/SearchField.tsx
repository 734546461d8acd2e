import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { TextInput, type TextInputProps, View } from "react-native";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { FONT_FAMILIES, MAX_FONT_SCALE, usePalette } from "@/lib/theme";

interface SearchFieldProps extends Omit<TextInputProps, "style" | "className"> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-gray-5 bg-card pr-0.5 pl-4">
      <Icon source={MagnifyingGlassIcon} tone="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.gray[9]}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        className="min-h-12 min-w-0 flex-1 p-0"
        style={{ color: palette.gray[12], fontFamily: FONT_FAMILIES.regular, fontSize: 16 }}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon={XCircleIcon}
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
