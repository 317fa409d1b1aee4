import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, RowGroup, Section } from '@/src/components/ui';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { getCurrencyName } from '@/src/utils/currencies';

import { SettingsLink } from './SettingsLink';

/** The settings that belong to the current ledger. */
export function LedgerSection(): ReactNode {
  const { t, language } = useLocale();
  const { name, currency } = useCurrentLedger();

  return (
    <Section title={t('settings.sections.ledger')}>
      <RowGroup>
        <ListRow
          icon="library-outline"
          label={t('ledgers.title')}
          caption={name}
          onPress={() => router.navigate('/settings/ledgers')}
        />
        <ListRow
          icon="cash-outline"
          iconColor="green"
          label={t('common.currency')}
          caption={`${currency} · ${getCurrencyName(currency, language)}`}
          onPress={() => router.navigate('/settings/currency')}
        />
        <SettingsLink name="categories" href="/settings/categories" icon="pricetags-outline" iconColor="orange" />
        <SettingsLink name="goals" href="/goal" icon="flag-outline" iconColor="pink" />
        <SettingsLink name="repeats" href="/settings/repeats" icon="repeat-outline" iconColor="teal" />
      </RowGroup>
    </Section>
  );
}
