import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { AccountRow } from '@/src/components/account/AccountRow';
import { ExportRow } from '@/src/components/ledgers/ExportRow';
import { RowGroup, Screen, Section, Text } from '@/src/components/ui';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { useServices } from '@/src/hooks/useServices';

import { LanguageRow } from './LanguageRow';
import { LedgerSection } from './LedgerSection';
import { PlanRow } from './PlanRow';
import { SettingsLink } from './SettingsLink';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { reminders, SettingsExtension } = useServices();
  const ledger = useCurrentLedger();

  return (
    <Screen isTab title={t('shell.tabs.settings')}>
      <Section title={t('settings.sections.account')}>
        <RowGroup>
          <PlanRow />
          <AccountRow />
        </RowGroup>
      </Section>
      <LedgerSection />
      <Section title={t('settings.sections.preferences')}>
        <RowGroup>
          {reminders && (
            <SettingsLink name="reminder" href="/settings/reminder" icon="notifications-outline" iconColor="gold" />
          )}
          <SettingsLink name="themes" href="/settings/themes" icon="color-palette-outline" iconColor="violet" />
          <LanguageRow />
        </RowGroup>
      </Section>
      <Section title={t('settings.sections.data')}>
        <RowGroup>
          <ExportRow ledger={ledger} />
          <SettingsLink name="backup" href="/settings/backup" icon="shield-checkmark-outline" iconColor="teal" />
        </RowGroup>
      </Section>
      <Text variant="caption" color="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      {SettingsExtension && <SettingsExtension />}
    </Screen>
  );
}
