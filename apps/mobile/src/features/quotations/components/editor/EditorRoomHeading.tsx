import { memo } from "react";
import { Pressable, View } from "react-native";
import { SectionHeader } from "@/components/Section";
import { formatRupees } from "@/lib/money";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { moveRoom } from "../../lib/itemEdits";
import type { RoomRow } from "../../lib/itemRows";
import { calculateRoomSubtotal } from "../../lib/rooms";
import { MoveButtons } from "./MoveButtons";

export const EditorRoomHeading = memo(function EditorRoomHeading({
  room,
  heading,
  isFirst,
  isLast,
}: Omit<RoomRow, "kind" | "key">) {
  const { quotationId, isReordering, openSheet } = useEditor();
  const { editItems } = useQuotationActions();
  const subtotal = useEditedContent(quotationId, ({ items }) =>
    formatRupees(calculateRoomSubtotal(items, room)),
  );
  const paddingClassName = isFirst ? "pt-1" : "pt-5";

  if (isReordering && room !== null) {
    const buttons = (
      <MoveButtons
        name={heading}
        isFirst={isFirst}
        isLast={isLast}
        onMove={(offset) => editItems(quotationId, (items) => moveRoom(items, room, offset))}
      />
    );
    return (
      <View className={`pr-[9px] ${paddingClassName}`}>
        <SectionHeader title={heading} detail={buttons} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${heading}, ${subtotal}, rename`}
      onPress={() => openSheet({ kind: "room", room })}
      hitSlop={{ top: isFirst ? 16 : 0 }}
      className={`active:opacity-60 ${paddingClassName}`}
    >
      <SectionHeader title={heading} detail={subtotal} />
    </Pressable>
  );
});
