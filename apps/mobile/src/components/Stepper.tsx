import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useRef, useState } from "react";
import { Pressable, TextInput, useWindowDimensions, View } from "react-native";
import { Icon, type IconSource } from "@/components/Icon";
import { showToast } from "@/components/overlay/toasts";
import { FONT_FAMILIES, MAX_FONT_SCALE, usePalette } from "@/lib/theme";
import { useDevice } from "@/services";

const MIN_QUANTITY = 1;
const MAX_QUANTITY = 9999;
const DIGIT_WIDTH = 11;

function parseQuantity(text: string): number | null {
  return /^\d{1,4}$/.test(text) && Number(text) >= MIN_QUANTITY ? Number(text) : null;
}

interface StepButtonProps {
  icon: IconSource;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      hitSlop={5}
      onPress={onPress}
      className={`h-9 w-[34px] items-center justify-center rounded-full active:bg-gray-6 ${disabled ? "opacity-30" : ""}`}
    >
      <Icon source={icon} size={16} weight="bold" />
    </Pressable>
  );
}

interface StepperProps {
  /** The field's accessible name. The buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  /** Null shows an empty field for the member to fill in. */
  value: number | null;
  /** Receives whole numbers from 1 to 9999 only. */
  onChange: (value: number) => void;
  /** Replaces `onChange` for the buttons, where `value` lags behind quick taps. */
  onStep?: (increment: 1 | -1) => void;
}

export function Stepper({ label, value, onChange, onStep }: StepperProps) {
  const { haptics } = useDevice();
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [typedText, setTypedText] = useState<string | null>(null);
  const valueBeforeTyping = useRef(value);
  const text = typedText ?? String(value ?? "");
  const isInvalid = parseQuantity(text) === null;

  function stepBy(increment: 1 | -1): void {
    haptics.playSelection();
    setTypedText(null);
    if (onStep) {
      onStep(increment);
    } else {
      onChange((value ?? 0) + increment);
    }
  }

  function handleChangeText(nextText: string): void {
    if (typedText === null) {
      valueBeforeTyping.current = value;
    }
    setTypedText(nextText);
    // Invalid text restores the earlier value: typing 10000 must not leave 1000 behind.
    const quantity = parseQuantity(nextText) ?? valueBeforeTyping.current;
    if (quantity !== null) {
      onChange(quantity);
    }
  }

  function handleBlur(): void {
    if (typedText && isInvalid) {
      showToast({ message: "Quantity must be a whole number from 1 to 9,999", tone: "error" });
    }
    setTypedText(null);
  }

  return (
    <View
      className={`flex-row items-center rounded-full border bg-gray-3 ${isInvalid ? "border-error" : "border-gray-3"}`}
    >
      <StepButton
        icon={MinusIcon}
        label={`Decrease ${label}`}
        disabled={value === null || value <= MIN_QUANTITY}
        onPress={() => stepBy(-1)}
      />
      <TextInput
        aria-label={label}
        value={text}
        placeholder="?"
        placeholderTextColor={palette.error}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        className="h-9 p-0"
        style={{
          width: Math.min(Math.max(text.length, 2), 5) * DIGIT_WIDTH * fontScale + 2,
          color: isInvalid ? palette.error : palette.gray[12],
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 16,
          fontVariant: ["tabular-nums"],
          textAlign: "center",
        }}
      />
      <StepButton
        icon={PlusIcon}
        label={`Increase ${label}`}
        disabled={value !== null && value >= MAX_QUANTITY}
        onPress={() => stepBy(1)}
      />
    </View>
  );
}
