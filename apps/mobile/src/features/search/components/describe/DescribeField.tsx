import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { TextInput, View } from "react-native";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { FONT_FAMILIES, MAX_FONT_SCALE, usePalette } from "@/lib/theme";
import type { DescribeSearch } from "../../hooks/useDescribeSearch";

const MAX_LENGTH = 300;
const MIN_LENGTH_FOR_COUNTER = 240;

export function DescribeField({ search }: { search: DescribeSearch }) {
  const palette = usePalette();
  const { text, editText, submit } = search;
  return (
    <View className="flex-row gap-2 rounded-3xl border border-gray-5 bg-card pr-0.5 pl-4">
      <View className="pt-3.5">
        <Icon source={MagnifyingGlassIcon} tone="secondary" />
      </View>
      <TextInput
        aria-label="Describe the light"
        placeholder="Type, finish, room or budget, in your own words"
        placeholderTextColor={palette.gray[9]}
        value={text}
        onChangeText={editText}
        onSubmitEditing={() => submit(text)}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="search"
        autoCapitalize="none"
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={`max-h-32 min-h-[70px] min-w-0 flex-1 px-0 py-3 ${text === "" ? "mr-4" : ""}`}
        style={{
          color: palette.gray[12],
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          lineHeight: 22,
          textAlignVertical: "top",
        }}
      />
      {text !== "" && (
        <View className="items-center justify-between pt-0.5 pb-2">
          <IconButton
            icon={XCircleIcon}
            label="Clear search"
            variant="plain"
            onPress={() => editText("")}
          />
          {text.length >= MIN_LENGTH_FOR_COUNTER && (
            <Text
              variant="footnote"
              tone="secondary"
              tabular
              aria-label={`${MAX_LENGTH - text.length} characters left`}
            >
              {MAX_LENGTH - text.length}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
