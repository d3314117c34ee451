import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

/** A phone without a motor has nothing to report, so a failure is dropped. */
export const feelSuccess = () =>
  void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]);
