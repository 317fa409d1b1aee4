import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isLedgerReadOnly } from '@/core/plans';
import type { Ledger } from '@/core/records/kinds';
import { Icon, ListRow, Sheet } from '@/src/components/ui';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { usePlan } from '@/src/hooks/usePlan';

import { LedgerActionList } from './LedgerActionList';
import { getLedgerRowContent } from './ledgerRowContent';
import { RenameLedgerForm } from './RenameLedgerForm';

/** A ledger in the list, with the sheet of its actions. */
export function LedgerRow({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useTranslation();
  const plan = usePlan();
  const isCurrent = useCurrentLedger().id === ledger.id;
  const isReadOnly = isLedgerReadOnly(ledger, plan);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isRenameRequested, setIsRenameRequested] = useState(false);
  const isRenaming = isRenameRequested && !isReadOnly;
  const content = getLedgerRowContent(ledger, plan, t);
  const closeSheet = (): void => setIsSheetVisible(false);

  function openSheet(): void {
    setIsRenameRequested(false);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        {...content}
        caption={isCurrent ? `${content.caption} · ${t('ledgers.current')}` : content.caption}
        trailing={isCurrent ? <Icon name="checkmark-circle" size="lg" color="primary" /> : undefined}
        onPress={openSheet}
      />
      <Sheet
        title={isRenaming ? t('ledgers.rename') : ledger.name}
        visible={isSheetVisible}
        padded={isRenaming}
        onClose={closeSheet}
      >
        {isRenaming ? (
          <RenameLedgerForm ledger={ledger} onSaved={closeSheet} />
        ) : (
          <LedgerActionList
            ledger={ledger}
            isReadOnly={isReadOnly}
            onRename={() => setIsRenameRequested(true)}
            onClose={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
