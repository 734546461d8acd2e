import { create } from "zustand";

interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface Dialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

/** Resolves the open dialog. Returns false if there is none. */
export function closeDialog(isConfirmed: boolean): boolean {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
  return dialog !== null;
}

/** Shows a blocking dialog and resolves to whether the member confirmed. */
export function requestConfirmation(options: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}
