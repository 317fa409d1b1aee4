import { useState, type ReactNode } from 'react';

import type { Ledger } from '@/core/records/kinds';
import { Icon, ListRow } from '@/src/components/ui';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';

import { getLedgerRowContent } from './ledgerRowContent';
import { LedgerSheet } from './LedgerSheet';

/** A ledger in the list, with the sheet of its actions. */
export function LedgerRow({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useLocale();
  const plan = usePlan();
  const isCurrent = useCurrentLedger().id === ledger.id;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const content = getLedgerRowContent(ledger, plan, t);

  return (
    <>
      <ListRow
        {...content}
        caption={isCurrent ? `${content.caption} · ${t('ledgers.current')}` : content.caption}
        trailing={isCurrent ? <Icon name="checkmark-circle" size="lg" color="primary" /> : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <LedgerSheet ledger={ledger} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
