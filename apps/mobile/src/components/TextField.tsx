import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { FONT_FAMILIES, MAX_FONT_SCALE, usePalette } from "@/lib/theme";

export interface TextFieldProps extends Omit<TextInputProps, "style" | "secureTextEntry"> {
  label: string;
  error?: string;
  hint?: string;
  prefix?: string;
  suffix?: string;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  isPassword,
  className = "",
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const idleBorderClassName = isFocused ? "border-accent-8" : "border-gray-6";
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="caption" weight="medium" tone="secondary">
        {label}
      </Text>
      <View
        className={`flex-row items-center gap-1.5 rounded-[14px] border bg-card pl-3.5 ${isPassword ? "pr-1" : "pr-3.5"} ${error ? "border-error" : idleBorderClassName}`}
      >
        {prefix ? <Text tone="secondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.gray[9]}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: "none", autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-0 py-3 ${inputProps.multiline ? "max-h-56 min-h-28" : "min-h-12"}`}
          style={{
            color: palette.gray[12],
            fontFamily: FONT_FAMILIES.regular,
            fontSize: 16,
            textAlignVertical: inputProps.multiline ? "top" : "center",
          }}
        />
        {suffix ? <Text tone="secondary">{suffix}</Text> : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeSlashIcon : EyeIcon}
            label={isRevealed ? "Hide characters" : "Show characters"}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error || hint ? (
        <Text
          role={error ? "alert" : undefined}
          variant="caption"
          tone={error ? "error" : "secondary"}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
