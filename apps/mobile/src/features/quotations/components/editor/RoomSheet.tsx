import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { usePressAction } from "@/components/usePressAction";
import { useEditor } from "../../hooks/useEditor";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { roomFormSchema } from "../../lib/forms";
import { renameRoom } from "../../lib/itemEdits";

export function RoomSheet({ room }: { room: string | null }) {
  const { quotationId, closeSheet } = useEditor();
  const { editItems } = useQuotationActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: { room: room ?? "" },
  });
  const { handlePress: saveRoom } = usePressAction(
    handleSubmit(async (values) => {
      await editItems(quotationId, (items) => renameRoom(items, room, values.room));
      closeSheet();
    }),
  );
  return (
    <ModalSheet
      title={room === null ? "Name this room" : "Rename room"}
      onClose={closeSheet}
      footer={<Button label="Save" onPress={saveRoom} />}
    >
      <FormField
        control={control}
        name="room"
        label="Room name"
        hint="Leave it empty to list these items without a room."
        returnKeyType="done"
        onSubmitEditing={saveRoom}
        selectTextOnFocus
        autoFocus
      />
    </ModalSheet>
  );
}
