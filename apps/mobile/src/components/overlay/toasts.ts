import { create } from "zustand";
import { getErrorMessage } from "@/api/errors";

export interface Toast {
  message: string;
  tone?: "success" | "error" | "info";
  actions?: readonly { label: string; onPress: () => unknown }[];
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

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
