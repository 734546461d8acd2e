import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { showToast } from "@/components/overlay/toasts";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { useFormSubmit } from "@/components/useFormSubmit";
import { RolePicker } from "@/features/team/components/RolePicker";
import { useTeamActions } from "@/features/team/hooks/useTeam";
import {
  createNameSchema,
  emailSchema,
  newPasswordSchema,
  optionalPhoneSchema,
} from "@/lib/fieldSchemas";

const memberFormSchema = z.object({
  name: createNameSchema("Enter their name"),
  email: emailSchema,
  phone: optionalPhoneSchema,
  password: newPasswordSchema,
  role: z.enum(["member", "admin"]),
});

export function AddMemberScreen() {
  const { addMember } = useTeamActions();
  const form = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: { name: "", email: "", phone: "", password: "", role: "member" as const },
  });
  const { control } = form;
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submit = useFormSubmit(form, async (values) => {
    const member = await addMember(values);
    showToast({ message: `${member.name} can sign in now` });
    closeScreen();
  });
  return (
    <Screen title="Add member" footer={<Button label="Add to team" onPress={submit} />}>
      <ScreenScrollView>
        <FormField control={control} name="name" label="Name" autoCapitalize="words" />
        <FormField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField control={control} name="phone" label="Phone (optional)" inputMode="tel" />
        <FormField
          control={control}
          name="password"
          label="First password"
          hint="At least 8 characters. They can change it in Settings."
          isPassword
          autoComplete="off"
        />
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
        />
      </ScreenScrollView>
    </Screen>
  );
}
