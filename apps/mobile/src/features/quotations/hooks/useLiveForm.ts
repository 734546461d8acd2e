import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import { z } from "zod";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { showErrorToast } from "@/components/overlay/toasts";

/**
 * A form that passes each field to `saveChanges` as it is typed. While a field is invalid, its
 * initial value is passed instead, so that typing "150" as a discount does not leave 15 stored.
 */
export function useLiveForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input> & { shape: Record<string, z.ZodType> },
  input: Input,
  saveChanges: (changes: Partial<Output>) => Promise<void>,
) {
  const [initialInput] = useState(input);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialInput as DefaultValues<Input>,
    mode: "onChange",
  });

  const saveField = useEffectEvent((name: string, text: unknown) => {
    const fieldSchema = schema.shape[name];
    if (!fieldSchema) return;
    const result = fieldSchema.safeParse(text);
    const value = result.success ? result.data : z.parse(fieldSchema, initialInput[name]);
    saveChanges({ [name]: value } as Partial<Output>).catch(showErrorToast);
  });

  useEffect(() => {
    const subscription = form.watch((values, { name }) => name && saveField(name, values[name]));
    return subscription.unsubscribe;
  }, [form]);

  async function confirmClose(): Promise<boolean> {
    return (
      (await form.trigger()) ||
      requestConfirmation({
        title: "One change isn't saved",
        message: "A field has an error. If you close now, it keeps its earlier value.",
        confirmLabel: "Close anyway",
        cancelLabel: "Fix it",
      })
    );
  }

  return { form, confirmClose };
}
