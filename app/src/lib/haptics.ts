import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  step: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof HAPTICS;

export function playHaptic(kind: HapticKind): void {
  // A device without a haptic engine rejects, and the action goes on without feedback.
  HAPTICS[kind]().catch(() => {});
}

/** Returns a press handler that plays `kind`, if there is one, and then calls `onPress`. */
export function addHaptic(onPress: () => void, kind?: HapticKind): () => void {
  return () => {
    if (kind) playHaptic(kind);
    onPress();
  };
}
