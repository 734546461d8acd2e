import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useFormSubmit } from "@/components/useFormSubmit";

const reauthenticateSchema = z.object({
  password: z.string().min(1, "Enter your current password"),
});

interface ReauthenticateSheetProps {
  onSubmit: (password: string) => Promise<void>;
  onClose: () => void;
}

export function ReauthenticateSheet({ onSubmit, onClose }: ReauthenticateSheetProps) {
  const form = useForm({
    resolver: zodResolver(reauthenticateSchema),
    defaultValues: { password: "" },
  });
  const submit = useFormSubmit(form, ({ password }) => onSubmit(password));
  return (
    <ModalSheet
      title="Confirm it's you"
      subtitle="You signed in a while ago. Enter your current password once more."
      onClose={onClose}
      footer={<Button label="Confirm" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        autoFocus
      />
    </ModalSheet>
  );
}
