import * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from './haptics';

// A device without a vibration motor rejects; the action that the feedback accompanies still happens.
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const deviceHaptics: Haptics = {
  playSelection: () => ignoreFailure(ExpoHaptics.selectionAsync()),
  playImpact: () => ignoreFailure(ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light)),
  playSuccess: () =>
    ignoreFailure(ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success)),
};
