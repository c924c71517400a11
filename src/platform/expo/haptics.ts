import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from '../types';

const FEEDBACK_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createExpoHaptics(): Haptics {
  return {
    playPattern(pattern): void {
      FEEDBACK_BY_PATTERN[pattern]().catch(() => {
        // The call rejects on a device without haptics, where the action must still succeed.
      });
    },
  };
}
