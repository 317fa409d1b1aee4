export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const SNACKBAR_DURATION_MS = 6000;
