import { create } from "zustand";
import { getErrorMessage } from "@/api/errors";

export interface Toast {
  message: string;
  tone?: "success" | "error" | "info";
  actions?: readonly { label: string; onPress: () => unknown }[];
}

interface ToastState {
  toast: Toast | null;
  /** The height of the focused screen's floating action, which a toast must not cover. */
  extraOffset: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, extraOffset: 0 }));

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: "error" });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
