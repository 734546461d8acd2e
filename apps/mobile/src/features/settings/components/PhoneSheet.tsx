import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { showToast } from "@/components/overlay/toasts";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useFormSubmit } from "@/components/useFormSubmit";
import { useCurrentUser, useSession } from "@/features/auth/hooks/useSession";
import { optionalPhoneSchema } from "@/lib/fieldSchemas";

const phoneFormSchema = z.object({ phone: optionalPhoneSchema });

export function PhoneSheet({ onClose }: { onClose: () => void }) {
  const { updateProfile } = useSession();
  const form = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { phone: useCurrentUser().phone ?? "" },
  });
  const submit = useFormSubmit(form, async (values) => {
    await updateProfile(values);
    onClose();
    showToast({ message: values.phone ? "Number saved" : "Number removed" });
  });
  return (
    <ModalSheet
      title="Your number"
      onClose={onClose}
      footer={<Button label="Save" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="phone"
        label="Phone"
        hint="Clients call and WhatsApp you on this number."
        inputMode="tel"
        autoComplete="tel"
        autoFocus
      />
    </ModalSheet>
  );
}
