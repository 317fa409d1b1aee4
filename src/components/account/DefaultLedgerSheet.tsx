import { useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Ledger } from '@/core/records/kinds';
import { Box, ListRow, Sheet, Text } from '@/src/components/ui';
import { useSetDefaultLedger } from '@/src/hooks/useLedgerActions';
import { useLocale } from '@/src/hooks/useLocale';
import { updatePreferences } from '@/src/store/preferencesStore';

/** The choice switches the ledger, so the sheet waits while an editor is open. */
const HOST_ROUTE_GROUPS = ['(tabs)', 'settings'];

/** If the user closes it without choosing, all of `ledgers` stay editable and it returns at the next start. */
export function DefaultLedgerSheet({ ledgers }: { ledgers: Ledger[] }): ReactNode {
  const { t } = useLocale();
  const setDefaultLedger = useSetDefaultLedger();
  const [routeGroup] = useSegments();
  const [isPostponed, setIsPostponed] = useState(false);

  function chooseLedger(ledgerId: string): void {
    updatePreferences({ selectedLedgerId: ledgerId });
    setDefaultLedger.mutate(ledgerId);
  }

  return (
    <Sheet
      visible={!isPostponed && HOST_ROUTE_GROUPS.includes(routeGroup)}
      padded={false}
      title={t('account.defaultLedger.title')}
      onClose={() => setIsPostponed(true)}
    >
      <Box paddingHorizontal="lg" paddingVertical="sm">
        <Text color="muted">{t('account.defaultLedger.message')}</Text>
      </Box>
      {ledgers.map(({ id, name, currency }) => (
        <ListRow key={id} icon="book-outline" label={name} caption={currency} onPress={() => chooseLedger(id)} />
      ))}
    </Sheet>
  );
}
