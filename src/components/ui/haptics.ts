import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playConfirmationHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
