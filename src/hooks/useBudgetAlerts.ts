import type { EntryChanges } from '@/core/budgets/alerts';
import { getMonth, toLocalDay } from '@/core/calendar/day';
import { listBudgetAlerts } from '@/db/queries/budgets';
import { listCategories } from '@/db/queries/categories';
import { reportError } from '@/src/services/crashReports';
import { showSnackbar } from '@/src/services/snackbar';
import { createCategoryList } from '@/src/utils/categoryList';
import { formatBudgetAlerts } from '@/src/utils/formatBudgetAlerts';

import { useDatabaseContext } from './useDatabase';
import { useLocale } from './useLocale';

/**
 * Returns a function to call after a save of one ledger's entries has committed. It shows a snackbar if the save
 * crossed a budget threshold. `confirmation` is always shown, above any alert, because a second snackbar would replace
 * the first. The promise never rejects.
 */
export function useBudgetAlerts(): (changes: EntryChanges, confirmation?: string) => Promise<void> {
  const locale = useLocale();
  const { t } = locale;
  const { database, clock } = useDatabaseContext();

  async function loadAlertSentences(changes: EntryChanges): Promise<string[]> {
    const ledgerId = changes.savedEntries[0]?.ledgerId;
    if (ledgerId === undefined) return [];
    const alerts = await listBudgetAlerts(database.db, ledgerId, changes);
    if (alerts.length === 0) return [];

    const categoryList = createCategoryList(await listCategories(database.db, ledgerId), t);
    return formatBudgetAlerts(alerts, { t, locale, categoryList, currentMonth: getMonth(toLocalDay(clock.now())) });
  }

  return async (changes, confirmation) => {
    const sentences = confirmation ? [confirmation] : [];
    try {
      sentences.push(...(await loadAlertSentences(changes)));
    } catch (error) {
      // The save has committed, so this error must not be presented as a failed save.
      reportError(error);
    }
    if (sentences.length > 0) showSnackbar({ text: sentences.join('\n') });
  };
}
