import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { ApiError } from "@/api/errors";
import { showErrorToast } from "@/components/overlay/toasts";

/**
 * Returns a handler that validates `form` and calls `save`. The server's field errors appear
 * beside their fields, and any other failure as a toast.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const details = error instanceof ApiError ? (error.details ?? {}) : {};
      const fieldErrors = Object.entries(details).filter(([name]) => name in form.getValues());
      for (const [name, [message]] of fieldErrors) {
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      }
      if (fieldErrors.length === 0) {
        showErrorToast(error);
      }
    }
  });
}
