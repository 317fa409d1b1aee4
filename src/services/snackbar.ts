import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';

import { SIZES, SNACKBAR_COLORS } from '@/src/constants/theme';

import { SNACKBAR_DURATION_MS, type SnackbarMessage } from './snackbar.types';

/** Android attaches the snackbar to an open sheet and removes both together, so a closing sheet must be gone first. */
const ANDROID_DELAY_MS = 300;

function presentSnackbar({ text, action }: SnackbarMessage, marginBottom: number): void {
  Snackbar.show({
    text,
    duration: SNACKBAR_DURATION_MS,
    numberOfLines: 5,
    marginBottom,
    backgroundColor: SNACKBAR_COLORS.background,
    textColor: SNACKBAR_COLORS.text,
    action: action && { text: action.label, textColor: SNACKBAR_COLORS.action, onPress: action.onPress },
  });
}

/** Replaces the snackbar that is on screen, if any. It dismisses the keyboard, which would cover it. */
export function showSnackbar(message: SnackbarMessage): void {
  Keyboard.dismiss();
  if (Platform.OS === 'android') {
    setTimeout(() => presentSnackbar(message, SIZES.snackbarOffset), ANDROID_DELAY_MS);
    return;
  }
  // The iOS view measures its margin from the window's edge, and does not notify VoiceOver.
  presentSnackbar(message, SIZES.snackbarOffset + (initialWindowMetrics?.insets.bottom ?? 0));
  AccessibilityInfo.announceForAccessibilityWithOptions(message.text, { queue: true });
}
