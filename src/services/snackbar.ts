import { Snackbar } from 'react-native-snackbar';

import { SIZES, SNACKBAR_COLORS } from '@/src/constants/theme';

import { SNACKBAR_DURATION_MS, type SnackbarMessage } from './snackbar.types';

/** Replaces the snackbar that is on screen, if any. */
export function showSnackbar({ text, action }: SnackbarMessage): void {
  Snackbar.show({
    text,
    duration: SNACKBAR_DURATION_MS,
    numberOfLines: 5,
    marginBottom: SIZES.snackbarOffset,
    backgroundColor: SNACKBAR_COLORS.background,
    textColor: SNACKBAR_COLORS.text,
    action: action && { text: action.label, textColor: SNACKBAR_COLORS.action, onPress: action.onPress },
  });
}
