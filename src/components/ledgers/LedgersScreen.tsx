import { useState, type ReactNode } from 'react';

import { isLedgerReadOnly, LEDGER_LIMITS } from '@/core/plans';
import type { Ledger } from '@/core/records/kinds';
import { Button, Notice, RowGroup, Screen, Section, Text } from '@/src/components/ui';
import { useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { openPaywall } from '@/src/utils/navigation';

import { LedgerRow } from './LedgerRow';
import { NewLedgerSheet } from './NewLedgerSheet';

export function LedgersScreen(): ReactNode {
  const { t } = useLocale();
  const plan = usePlan();
  const ledgers = useLedgerList();
  const activeLedgers = ledgers.filter(({ archived }) => !archived);
  const archivedLedgers = ledgers.filter(({ archived }) => archived);

  return (
    <Screen title={t('ledgers.title')} footer={<CreateLedgerFooter />}>
      {activeLedgers.some((ledger) => isLedgerReadOnly(ledger, plan)) ? (
        <Notice
          color="warning"
          icon="lock-closed-outline"
          message={t('ledgers.limit.lapsed')}
          action={{ label: t('common.lock.action'), onPress: () => openPaywall('lapsed') }}
        />
      ) : (
        <Text color="muted">{t('ledgers.description')}</Text>
      )}
      <LedgerGroup ledgers={activeLedgers} />
      {archivedLedgers.length > 0 && (
        <Section title={t('ledgers.archived')}>
          <LedgerGroup ledgers={archivedLedgers} />
        </Section>
      )}
    </Screen>
  );
}

function LedgerGroup({ ledgers }: { ledgers: readonly Ledger[] }): ReactNode {
  return (
    <RowGroup>
      {ledgers.map((ledger) => (
        <LedgerRow key={ledger.id} ledger={ledger} />
      ))}
    </RowGroup>
  );
}

function CreateLedgerFooter(): ReactNode {
  const { t } = useLocale();
  const isVip = usePlan() === 'vip';
  const ledgerCount = useLedgerList().length;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The sheet closes when VIP ends, and stays closed when VIP returns.
  if (isSheetVisible && !isVip) setIsSheetVisible(false);
  const isVipLimitReached = isVip && ledgerCount >= LEDGER_LIMITS.vip;
  const vipLimitKey = isVipLimitReached ? 'reached' : 'used';

  return (
    <>
      <Text variant="caption" color="muted" align="center">
        {t(`ledgers.limit.${isVip ? vipLimitKey : 'free'}`, { used: ledgerCount, limit: LEDGER_LIMITS.vip })}
      </Text>
      <Button
        label={t('ledgers.create')}
        icon={isVip ? 'add' : 'diamond-outline'}
        disabled={isVipLimitReached}
        onPress={() => (isVip ? setIsSheetVisible(true) : openPaywall('ledger'))}
      />
      {isSheetVisible && <NewLedgerSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
