import type { TFunction } from 'i18next';

import { isLedgerReadOnly, type Plan } from '@/core/plans';
import type { Ledger } from '@/core/records/kinds';
import type { IconName } from '@/src/components/ui';
import type { ColorToken } from '@/src/constants/theme';

interface LedgerRowContent {
  label: string;
  caption: string;
  icon: IconName;
  iconColor: ColorToken;
}

export function getLedgerRowContent(ledger: Ledger, plan: Plan, t: TFunction): LedgerRowContent {
  const { name: label, currency } = ledger;
  if (isLedgerReadOnly(ledger, plan)) {
    return {
      label,
      caption: `${currency} · ${t('ledgers.readOnly')}`,
      icon: 'lock-closed-outline',
      iconColor: 'warning',
    };
  }
  if (ledger.archived) return { label, caption: currency, icon: 'archive-outline', iconColor: 'slate' };
  const caption = ledger.isDefault ? `${currency} · ${t('ledgers.default')}` : currency;
  return { label, caption, icon: 'book-outline', iconColor: 'primary' };
}
