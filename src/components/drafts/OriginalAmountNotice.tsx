import type { ReactNode } from 'react';

import type { Draft } from '@/core/drafts/draft';
import { formatAmountInput, formatMoney } from '@/core/money/formatMoney';
import { getDecimalShift, shiftAmount } from '@/core/money/relabel';
import { Notice } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

interface OriginalAmountNoticeProps {
  draft: Draft;
  /** Called if the currency was misread, with the document's number as the text of the amount field. */
  onCorrectCurrency: (amountText: string) => void;
}

/** Renders nothing for a draft whose document is in the ledger's currency. */
export function OriginalAmountNotice({ draft, onCorrectCurrency }: OriginalAmountNoticeProps): ReactNode {
  const { t } = useLocale();
  const { locale, currency } = useMoneyFormat();
  const isReadOnly = useIsLedgerReadOnly();
  const { originalAmountMinor, originalCurrency } = draft;
  if (originalCurrency === currency) return null;

  const relabeledMinor = shiftAmount(originalAmountMinor, getDecimalShift(originalCurrency, currency));
  const action = {
    label: t('drafts.rate.correctCurrency', { currency }),
    onPress: () => onCorrectCurrency(formatAmountInput(relabeledMinor, { locale, currency })),
  };
  return (
    <Notice
      icon="cash-outline"
      message={t('drafts.rate.original', {
        amount: formatMoney(originalAmountMinor, { locale, currency: originalCurrency }),
      })}
      detail={draft.currency === currency ? undefined : t('drafts.rate.enterConverted', { currency })}
      action={isReadOnly ? undefined : action}
    />
  );
}
