import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { hasErrorCode } from "@/api/errors";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { showToast } from "@/components/overlay/toasts";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { useFormSubmit } from "@/components/useFormSubmit";
import { useSession } from "@/features/auth/hooks/useSession";
import { ReauthenticateSheet } from "@/features/settings/components/ReauthenticateSheet";
import { newPasswordSchema } from "@/lib/fieldSchemas";
import { navigateBack } from "@/lib/navigation";

const passwordFormSchema = z
  .object({
    currentPassword: z.string().min(1, "Enter your current password"),
    newPassword: newPasswordSchema,
    repeatedPassword: z.string(),
  })
  .refine((values) => values.newPassword === values.repeatedPassword, {
    path: ["repeatedPassword"],
    message: "The two new passwords differ",
  });

export function ChangePasswordScreen() {
  const { changePassword, reauthenticate } = useSession();
  const [isReauthenticating, setIsReauthenticating] = useState(false);
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: "", newPassword: "", repeatedPassword: "" },
  });

  const submit = useFormSubmit(form, async ({ currentPassword, newPassword }) => {
    try {
      await changePassword({ currentPassword, newPassword });
    } catch (error) {
      if (!hasErrorCode(error, "reauthentication_required")) {
        throw error;
      }
      setIsReauthenticating(true);
      return;
    }
    showToast({ message: "Password changed" });
    navigateBack();
  });

  async function reauthenticateAndSubmit(password: string): Promise<void> {
    await reauthenticate(password);
    setIsReauthenticating(false);
    form.setValue("currentPassword", password);
    await submit();
  }

  return (
    <Screen title="Change password" footer={<Button label="Change password" onPress={submit} />}>
      <ScreenScrollView>
        <FormField
          control={form.control}
          name="currentPassword"
          label="Current password"
          isPassword
          autoComplete="current-password"
        />
        <FormField
          control={form.control}
          name="newPassword"
          label="New password"
          hint="At least 8 characters"
          isPassword
          autoComplete="new-password"
        />
        <FormField
          control={form.control}
          name="repeatedPassword"
          label="New password again"
          isPassword
          autoComplete="new-password"
        />
        <Text variant="caption" tone="secondary">
          You stay signed in here. Your other phones are signed out.
        </Text>
      </ScreenScrollView>
      {isReauthenticating && (
        <ReauthenticateSheet
          onSubmit={reauthenticateAndSubmit}
          onClose={() => setIsReauthenticating(false)}
        />
      )}
    </Screen>
  );
}
