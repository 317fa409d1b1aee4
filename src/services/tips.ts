import { ENTITLEMENT_HEADER } from '@/core/api/smart';
import { tipsResponseSchema, type TipsLocale, type TipsRequest, type TipsResponse } from '@/core/api/tips';
import { updateCategoryNames } from '@/core/tips/summary';
import { canRefreshTips } from '@/core/tips/tipSet';
import type { Database } from '@/db/database';
import { loadSpendingSummary, type SummaryOptions } from '@/db/queries/spendingSummary';
import { findTipSet, saveTipSet } from '@/db/queries/tips';

import { RequestError } from './api/requestError';
import type { AppServices } from './appServices';
import { sendWithProof } from './smart/sendWithProof';

export interface TipsContext extends SummaryOptions, Pick<AppServices, 'api' | 'billing'> {
  database: Database;
  locale: TipsLocale;
}

export type TipsTrigger = 'automatic' | 'refresh';

async function requestTips({ api, billing }: TipsContext, json: TipsRequest): Promise<TipsResponse> {
  if (!api) throw new RequestError('smart_entry_unavailable', 'the build has no server address');
  return sendWithProof(billing, (proof) =>
    api.requestJson(
      { method: 'POST', path: '/smart/tips', headers: { [ENTITLEMENT_HEADER]: proof }, json },
      tipsResponseSchema
    )
  );
}

/**
 * Requests tips and stores them; a failure changes nothing. The stored totals are sent again, which only changes the
 * language of the tips, unless they had too little data or this is the day's refresh.
 */
export async function updateTips(context: TipsContext, trigger: TipsTrigger): Promise<void> {
  const { database, ledgerId, currency, today, locale, getCategoryName } = context;
  const storedSet = await findTipSet(database.db, ledgerId, currency);
  const isRefresh = trigger === 'refresh' && canRefreshTips(storedSet, today);
  const summary =
    storedSet?.hasEnoughData && !isRefresh
      ? updateCategoryNames(storedSet.summary, getCategoryName)
      : await loadSpendingSummary(database.db, context);

  const response = await requestTips(context, { locale, summary });
  await database.runTransaction((transaction) => saveTipSet(transaction, ledgerId, { locale, summary, ...response }));
}
