import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibration motor rejects; the feedback is optional.
  HAPTICS[kind]().catch(() => undefined);
}
