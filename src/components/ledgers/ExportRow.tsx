import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Ledger } from '@/core/records/kinds';
import { Icon, ListRow } from '@/src/components/ui';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useHasEntries, useLedgerExport } from '@/src/hooks/useLedgerExport';
import { useLocale } from '@/src/hooks/useLocale';

export function ExportRow({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const { mutate: exportLedger, isPending } = useLedgerExport();
  const isEmpty = useHasEntries(ledger.id).data === false;
  const content = { icon: 'document-text-outline', iconColor: 'green', label: t('ledgers.export.label') } as const;

  if (isEmpty) return <ListRow {...content} caption={t('ledgers.export.empty')} />;
  return (
    <ListRow
      {...content}
      caption={t('ledgers.export.caption')}
      disabled={isPending}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.primary} accessible accessibilityLabel={t('common.loading')} />
        ) : (
          <Icon name="share-outline" color="muted" />
        )
      }
      onPress={() => exportLedger(ledger)}
    />
  );
}
