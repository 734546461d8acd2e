import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { Haptics } from "@/device/types";

// A phone without a vibration motor must not fail the action that the haptic accompanies.
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics: Haptics = {
  playSelection: () => ignoreFailure(selectionAsync()),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  playWarning: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Warning)),
};
