import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Ledger } from '@/core/records/kinds';
import { ListRow } from '@/src/components/ui';
import { useSetDefaultLedger, useSetLedgerArchived } from '@/src/hooks/useLedgerActions';
import { useLocale } from '@/src/hooks/useLocale';
import { updatePreferences } from '@/src/store/preferencesStore';
import { openPaywall } from '@/src/utils/navigation';

import { ExportRow } from './ExportRow';

interface LedgerActionListProps {
  ledger: Ledger;
  isReadOnly: boolean;
  onRename: () => void;
  onClose: () => void;
}

export function LedgerActionList({ ledger, isReadOnly, onRename, onClose }: LedgerActionListProps): ReactNode {
  const { t } = useLocale();

  function openLedger(): void {
    onClose();
    updatePreferences({ selectedLedgerId: ledger.id });
    router.dismissTo('/');
  }

  function unlockLedger(): void {
    onClose();
    openPaywall('lapsed');
  }

  return (
    <>
      {!ledger.archived && <ListRow icon="book-outline" label={t('ledgers.open')} onPress={openLedger} />}
      <ExportRow ledger={ledger} />
      {isReadOnly ? (
        <ListRow
          icon="lock-closed-outline"
          iconColor="warning"
          label={t('common.lock.action')}
          caption={t('common.lock.message')}
          onPress={unlockLedger}
        />
      ) : (
        <EditRows ledger={ledger} onRename={onRename} onClose={onClose} />
      )}
    </>
  );
}

function EditRows({ ledger, onRename, onClose }: Omit<LedgerActionListProps, 'isReadOnly'>): ReactNode {
  const { t } = useLocale();
  const setArchived = useSetLedgerArchived();
  const setDefault = useSetDefaultLedger();
  const { id, isDefault, archived } = ledger;

  return (
    <>
      <ListRow icon="create-outline" iconColor="blue" label={t('ledgers.rename')} trailing={null} onPress={onRename} />
      {!isDefault && !archived && (
        <ListRow
          icon="star-outline"
          iconColor="gold"
          label={t('ledgers.makeDefault.label')}
          caption={t('ledgers.makeDefault.caption')}
          trailing={null}
          onPress={() => setDefault.mutate(id, { onSettled: onClose })}
        />
      )}
      {!isDefault && (
        <ListRow
          icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
          iconColor="slate"
          label={t(archived ? 'common.restore' : 'common.archive')}
          caption={archived ? undefined : t('ledgers.archiveCaption')}
          trailing={null}
          onPress={() => setArchived.mutate({ id, archived: !archived }, { onSettled: onClose })}
        />
      )}
    </>
  );
}
