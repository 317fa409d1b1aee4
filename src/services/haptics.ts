import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playSaveHaptic(): void {
  // The promise rejects on a device without a haptic engine, which does not affect the save.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
