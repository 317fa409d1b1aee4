import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { needsAutomaticUpdate, type TipSet } from '@/core/tips/tipSet';
import { findTipSet } from '@/db/queries/tips';
import { RequestError } from '@/src/services/api/requestError';
import { reportError } from '@/src/services/crashReports';
import { updateTips, type TipsContext, type TipsTrigger } from '@/src/services/tips';
import type { CategoryList } from '@/src/utils/categoryList';

import { useToday } from './useClock';
import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseContext, useDatabaseQuery } from './useDatabase';
import { useIsOnline } from './useIsOnline';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

export interface TipsUpdate {
  error: Error | null;
  /** Never rejects: a failure is reported in `error`. */
  refreshTips: () => Promise<void>;
  retryUpdate: () => void;
}

/** The data is null if the current ledger has no stored tips. */
export function useTipSet(): UseQueryResult<TipSet | null> {
  const { id: ledgerId, currency } = useCurrentLedger();
  return useDatabaseQuery({
    queryKey: ['tipSet', ledgerId, currency],
    topics: ['tip'],
    query: (db) => findTipSet(db, ledgerId, currency),
  });
}

function useTipsContext(categoryList: CategoryList): TipsContext {
  const { api, billing } = useServices();
  const { database } = useDatabaseContext();
  const { id: ledgerId, currency } = useCurrentLedger();
  const { language, numberLocale, dateLocale } = useLocale();
  const today = useToday();
  const locale = { language, numberLocale, dateLocale };
  const getCategoryName = (categoryId: string): string => categoryList.getAppearance(categoryId).label;
  return { api, billing, database, ledgerId, currency, today, locale, getCategoryName };
}

/** Requests missing or untranslated tips once the device is online, and refreshes them on demand. */
export function useTipsUpdate(tipSet: TipSet | null, categoryList: CategoryList): TipsUpdate {
  const context = useTipsContext(categoryList);
  const {
    mutate,
    mutateAsync,
    variables: lastTrigger = 'automatic',
    error,
  } = useMutation({
    mutationFn: (trigger: TipsTrigger) => updateTips(context, trigger),
    // Mutations with the same scope run in order, so a slow response cannot replace a newer one.
    scope: { id: 'tips' },
    onError: (failure) => {
      if (!(failure instanceof RequestError)) reportError(failure);
    },
  });

  const isUpdateDue = useIsOnline() && needsAutomaticUpdate(tipSet, context.locale);
  useEffect(() => {
    if (isUpdateDue) mutate('automatic');
  }, [isUpdateDue, mutate]);

  return {
    error,
    refreshTips: () => mutateAsync('refresh').catch(() => undefined),
    retryUpdate: () => mutate(lastTrigger),
  };
}
