import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  selectionAsync().catch(console.warn);
}

export function playConfirmationHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
}
