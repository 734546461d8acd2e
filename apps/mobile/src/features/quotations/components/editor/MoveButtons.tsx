import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { showErrorToast } from "@/components/overlay/toasts";
import { useDevice } from "@/services";
import type { MoveOffset } from "../../lib/itemEdits";

interface MoveButtonsProps {
  /** Names the item or room in the accessible labels. */
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: MoveOffset) => Promise<void>;
}

export function MoveButtons({ name, isFirst, isLast, onMove }: MoveButtonsProps) {
  const { haptics } = useDevice();

  function moveBy(offset: MoveOffset): void {
    haptics.playSelection();
    onMove(offset).catch(showErrorToast);
  }

  return (
    <View className="flex-row gap-1.5">
      <IconButton
        icon={ArrowUpIcon}
        label={`Move ${name} up`}
        disabled={isFirst}
        onPress={() => moveBy(-1)}
      />
      <IconButton
        icon={ArrowDownIcon}
        label={`Move ${name} down`}
        disabled={isLast}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}
