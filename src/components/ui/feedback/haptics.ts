import * as Haptics from 'expo-haptics';

const FEEDBACK_BY_INTENT = {
  scan: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  tick: () => Haptics.selectionAsync(),
  reorder: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticIntent = keyof typeof FEEDBACK_BY_INTENT;

export function triggerHaptic(intent: HapticIntent): void {
  void FEEDBACK_BY_INTENT[intent]();
}
