import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function createHaptics() {
  return {
    signalContact: () => impactAsync(ImpactFeedbackStyle.Light),
    signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
    signalRejection: () => notificationAsync(NotificationFeedbackType.Warning),
  };
}
