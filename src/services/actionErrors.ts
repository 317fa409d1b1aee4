import { ReadOnlyLedgerError } from '@/db/write/planRules';
import { i18n } from '@/src/config/i18n';
import { openPaywall } from '@/src/utils/navigation';

import { reportError } from './crashReports';
import { showSnackbar } from './snackbar';

// An error from `mutateAsync` reaches both the mutation cache and the button that awaited it.
let lastShownError: unknown;

/** The default handler for a failed user action. A screen handles the errors that it can explain more precisely. */
export function showActionError(error: unknown): void {
  if (error === lastShownError) return;
  lastShownError = error;

  if (error instanceof ReadOnlyLedgerError) {
    const action = { label: i18n.t('common.lock.action'), onPress: () => openPaywall('lapsed') };
    showSnackbar({ text: i18n.t('common.lock.message'), action });
    return;
  }
  reportError(error);
  showSnackbar({ text: i18n.t('common.actionFailed') });
}
