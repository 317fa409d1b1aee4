import { useState, type ReactNode } from 'react';

import { LockNotice } from '@/src/components/common/LockNotice';
import { Button, QueryFallback, Screen, Text } from '@/src/components/ui';
import { useCurrentLedger, useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useChangeLedgerCurrency, useHasAmounts, useRelabelPreview } from '@/src/hooks/useLedgerActions';
import { useLocale } from '@/src/hooks/useLocale';
import { playSaveHaptic } from '@/src/services/haptics';
import { showSnackbar } from '@/src/services/snackbar';
import { navigateBack } from '@/src/utils/navigation';

import { CurrencyField } from './CurrencyField';
import { RelabelPreviewSection } from './RelabelPreviewSection';

export function CurrencyScreen(): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const isReadOnly = useIsLedgerReadOnly();
  const changeCurrency = useChangeLedgerCurrency();
  const [currency, setCurrency] = useState(ledger.currency);
  const previewQuery = useRelabelPreview(ledger, currency);

  const preview = previewQuery.data;
  const isChanged = currency !== ledger.currency;
  const hasAmounts = useHasAmounts(ledger.id).data;
  const canSave = isChanged && !isReadOnly && preview?.blockedAmounts.count === 0;

  async function saveCurrency(): Promise<void> {
    await changeCurrency.mutateAsync({ id: ledger.id, currency });
    playSaveHaptic();
    showSnackbar({ text: t('currencies.changed', { currency }) });
    navigateBack();
  }

  const saveLabel = isChanged && hasAmounts ? t('currencies.relabel', { currency }) : t('common.save');
  return (
    <Screen
      title={t('common.currency')}
      subtitle={ledger.name}
      footer={<Button label={saveLabel} disabled={!canSave} onPress={saveCurrency} />}
    >
      <LockNotice />
      <CurrencyField value={currency} onChange={setCurrency} disabled={isReadOnly} />
      {hasAmounts !== undefined && (
        <Text color="muted">{t(hasAmounts ? 'currencies.notConverted' : 'currencies.noAmounts')}</Text>
      )}
      {isChanged && !preview && <QueryFallback query={previewQuery} />}
      {preview && hasAmounts && <RelabelPreviewSection preview={preview} currency={currency} />}
    </Screen>
  );
}
