import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { TeamMember } from "@/api/types";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { showToast } from "@/components/overlay/toasts";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useFormSubmit } from "@/components/useFormSubmit";
import { useTeamActions } from "@/features/team/hooks/useTeam";
import { newPasswordSchema } from "@/lib/fieldSchemas";

const resetFormSchema = z.object({ password: newPasswordSchema });

export function ResetPasswordSheet({
  member,
  onClose,
}: {
  member: TeamMember;
  onClose: () => void;
}) {
  const { updateMember } = useTeamActions();
  const form = useForm({ resolver: zodResolver(resetFormSchema), defaultValues: { password: "" } });
  const submit = useFormSubmit(form, async (values) => {
    await updateMember(member.id, values);
    onClose();
    showToast({ message: `Password reset. Give it to ${member.name}.` });
  });
  return (
    <ModalSheet
      title="Reset password"
      subtitle={member.name}
      onClose={onClose}
      footer={<Button label="Set password" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="password"
        label="New password"
        hint="At least 8 characters. They are signed out on every phone."
        isPassword
        autoComplete="off"
        autoFocus
      />
    </ModalSheet>
  );
}
