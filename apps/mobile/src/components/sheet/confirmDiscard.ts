import { requestConfirmation } from "@/components/overlay/dialogs";

/** The `confirmClose` of a sheet whose form has unsaved input. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: "Discard what you typed?",
    message: "It hasn't been saved yet.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}
