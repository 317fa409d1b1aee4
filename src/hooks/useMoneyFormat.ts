import { useMemo } from 'react';

import { formatMoney, type MoneyFormat } from '@/core/money/formatMoney';

import { useCurrentLedger } from './useCurrentLedger';
import { useLocale } from './useLocale';

export interface LedgerMoneyFormat extends MoneyFormat {
  formatMoney(amountMinor: number): string;
  /** Prefixes a positive amount with "+". */
  formatSignedMoney(amountMinor: number): string;
}

/** Formats amounts in the current ledger's currency and the user's locale. */
export function useMoneyFormat(): LedgerMoneyFormat {
  const { currency } = useCurrentLedger();
  const { numberLocale } = useLocale();

  return useMemo(() => {
    const format = { locale: numberLocale, currency };
    return {
      ...format,
      formatMoney: (amountMinor) => formatMoney(amountMinor, format),
      formatSignedMoney: (amountMinor) => `${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, format)}`,
    };
  }, [numberLocale, currency]);
}
