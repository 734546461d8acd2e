import { LampPendantIcon } from "phosphor-react-native/src/icons/LampPendant";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";

export function NoItemsCard() {
  return (
    <View className="items-center gap-1 rounded-2xl border border-gray-7 border-dashed px-6 py-7">
      <Icon source={LampPendantIcon} size={36} tone="secondary" weight="light" />
      <Text variant="subheading" className="mt-1">
        No items yet
      </Text>
      <Text variant="caption" tone="secondary" className="text-center">
        Add a light here or from any spec sheet, or scan a printed BOQ.
      </Text>
    </View>
  );
}
