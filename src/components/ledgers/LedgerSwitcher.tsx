import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Box, Button, Icon, OptionSheet, Text, Touchable } from '@/src/components/ui';
import { useCurrentLedger, useIsLedgerReadOnly, useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { updatePreferences } from '@/src/store/preferencesStore';

import { getLedgerRowContent } from './ledgerRowContent';

/** The current ledger's name as the title of a gradient header. Pressing it opens the list of ledgers. */
export function LedgerSwitcher(): ReactNode {
  const { t } = useLocale();
  const plan = usePlan();
  const ledgers = useLedgerList().filter(({ archived }) => !archived);
  const { id, name } = useCurrentLedger();
  const isReadOnly = useIsLedgerReadOnly();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openLedgersScreen(): void {
    setIsSheetVisible(false);
    router.navigate('/settings/ledgers');
  }

  return (
    <>
      <Touchable
        aria-label={t(isReadOnly ? 'ledgers.switcher.readOnlyLabel' : 'ledgers.switcher.label', { name })}
        onPress={() => setIsSheetVisible(true)}
        style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
      >
        <Box row gap="sm">
          {isReadOnly && <Icon name="lock-closed" color="onGradient" />}
          <Text variant="headline" color="onGradient" numberOfLines={1}>
            {name}
          </Text>
          <Icon name="chevron-down" color="onGradient" />
        </Box>
      </Touchable>
      <OptionSheet
        title={t('ledgers.switcher.title')}
        visible={isSheetVisible}
        options={ledgers.map((ledger) => ({ value: ledger.id, ...getLedgerRowContent(ledger, plan, t) }))}
        value={id}
        onChange={(selectedLedgerId) => updatePreferences({ selectedLedgerId })}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label={t('ledgers.switcher.manage')} variant="secondary" onPress={openLedgersScreen} />}
      />
    </>
  );
}
