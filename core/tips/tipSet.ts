import type { TipsLocale, TipsRequest, TipsResponse } from '../api/tips';
import type { LocalDay } from '../calendar/day';

/** A ledger's latest tips, with the request that produced them. */
export type TipSet = TipsRequest & TipsResponse;

/** One refresh is allowed per local day. A refresh that found too little data does not count. */
export function canRefreshTips(tipSet: TipSet | null, today: LocalDay): boolean {
  return !tipSet?.hasEnoughData || tipSet.summary.today !== today;
}

/** True if the tips must be requested without waiting for the user: there are none, or they are in another locale. */
export function needsAutomaticUpdate(tipSet: TipSet | null, locale: TipsLocale): boolean {
  if (!tipSet?.hasEnoughData) return true;
  const { language, numberLocale, dateLocale } = tipSet.locale;
  return language !== locale.language || numberLocale !== locale.numberLocale || dateLocale !== locale.dateLocale;
}
