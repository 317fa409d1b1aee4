import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@/core/records/kinds';
import { Box, ListRow, Sheet, Text } from '@/src/components/ui';
import { useSetDefaultLedger } from '@/src/hooks/useLedgerActions';

/** If the user closes it without choosing, all of `ledgers` stay editable and it returns at the next start. */
export function DefaultLedgerSheet({ ledgers }: { ledgers: Ledger[] }): ReactNode {
  const { t } = useTranslation();
  const setDefaultLedger = useSetDefaultLedger();
  const [isVisible, setIsVisible] = useState(true);

  return (
    <Sheet
      visible={isVisible}
      padded={false}
      title={t('account.defaultLedger.title')}
      onClose={() => setIsVisible(false)}
    >
      <Box paddingHorizontal="lg" paddingVertical="sm">
        <Text color="muted">{t('account.defaultLedger.message')}</Text>
      </Box>
      {ledgers.map(({ id, name, currency }) => (
        <ListRow
          key={id}
          icon="book-outline"
          label={name}
          caption={currency}
          onPress={() => setDefaultLedger.mutate(id)}
        />
      ))}
    </Sheet>
  );
}
