import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { View } from "react-native";
import { Chip, ChipRow } from "@/components/Chip";
import { TextField } from "@/components/TextField";
import { MAX_ROOM_LENGTH } from "../lib/limits";
import { suggestRooms } from "../lib/rooms";

interface RoomPickerProps {
  /** The rooms that the quotation already has. They come before the common ones. */
  rooms: readonly string[];
  /** Empty for no room. */
  value: string;
  onChange: (room: string) => void;
}

export function RoomPicker({ rooms, value, onChange }: RoomPickerProps) {
  const [initialValue] = useState(value);
  const [isTyping, setIsTyping] = useState(false);

  function toggleRoom(room: string): void {
    onChange(room === value && !isTyping ? "" : room);
    setIsTyping(false);
  }

  function toggleTyping(): void {
    onChange("");
    setIsTyping(!isTyping);
  }

  // The initial room comes first, so that the selection is never scrolled out of view.
  const suggestions = suggestRooms(initialValue ? [initialValue, ...rooms] : rooms);
  return (
    <View className="gap-2">
      <ChipRow>
        <Chip label="Other room" icon={PlusIcon} isSelected={isTyping} onPress={toggleTyping} />
        {suggestions.map((room) => (
          <Chip
            key={room}
            label={room}
            isSelected={!isTyping && room === value}
            onPress={() => toggleRoom(room)}
          />
        ))}
      </ChipRow>
      {isTyping && (
        <TextField
          label="Room name"
          value={value}
          onChangeText={onChange}
          maxLength={MAX_ROOM_LENGTH}
          autoCapitalize="sentences"
          returnKeyType="done"
          autoFocus
        />
      )}
    </View>
  );
}
