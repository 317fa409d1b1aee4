import type { UseMutationResult } from '@tanstack/react-query';

import {
  convertDrafts,
  discardDrafts,
  saveDrafts,
  setDraftCategory,
  swapDateOrder,
  updateDraft,
  type DraftSelection,
  type DraftUpdate,
} from '@/db/queries/draftActions';
import { playSaveHaptic } from '@/src/services/haptics';
import { fetchExchangeRates } from '@/src/services/smart/smartRequests';
import { showSnackbar } from '@/src/services/snackbar';

import { useBudgetAlerts } from './useBudgetAlerts';
import { useDatabaseWrite } from './useDatabase';
import { useLocale } from './useLocale';
import { useMoneyFormat } from './useMoneyFormat';
import { useServices } from './useServices';

export function useUpdateDraft(): UseMutationResult<void, Error, DraftUpdate> {
  return useDatabaseWrite(updateDraft);
}

export function useSetDraftCategory(): UseMutationResult<void, Error, DraftSelection & { categoryId: string }> {
  return useDatabaseWrite(setDraftCategory);
}

export function useDiscardDrafts(): UseMutationResult<void, Error, DraftSelection> {
  return useDatabaseWrite(discardDrafts);
}

export function useSwapDateOrder(): UseMutationResult<void, Error, string> {
  return useDatabaseWrite(swapDateOrder);
}

/** Returns a function that saves drafts as entries, and confirms it together with any budget alert. */
export function useSaveDrafts(): (selection: DraftSelection) => Promise<void> {
  const { t } = useLocale();
  const { locale } = useMoneyFormat();
  const { mutateAsync } = useDatabaseWrite(saveDrafts);
  const showBudgetAlerts = useBudgetAlerts();

  return async (selection) => {
    const savedEntries = await mutateAsync({ ...selection, locale });
    if (savedEntries.length === 0) return;
    playSaveHaptic();
    showBudgetAlerts({ savedEntries }, t('drafts.saved', { count: savedEntries.length }));
  };
}

/** Returns a function that fetches the rates again and converts the batch's foreign drafts. */
export function useRetryConversion(batchId: string): () => Promise<void> {
  const { t } = useLocale();
  const { api } = useServices();
  const { currency } = useMoneyFormat();
  const { mutateAsync } = useDatabaseWrite(convertDrafts);

  return async () => {
    const unconvertedCount = await mutateAsync({ batchId, exchangeRates: await fetchExchangeRates(api, currency) });
    if (unconvertedCount > 0) showSnackbar({ text: t('drafts.rate.stillUnavailable') });
  };
}
