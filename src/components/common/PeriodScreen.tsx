import { Fragment, type PropsWithChildren, type ReactNode } from 'react';

import type { LocalDay } from '@/core/calendar/day';
import { Box, IconButton, Screen } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useCurrentLedger, useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import type { PeriodSelection } from '@/src/hooks/useSelectedPeriod';

import { PeriodStepper } from './PeriodStepper';

interface PeriodScreenProps extends PropsWithChildren {
  title: string;
  selection: PeriodSelection;
  /** Stepping stops at the period that contains this day. */
  maxDay: LocalDay;
  /** A control in the header, above the stepper. */
  unitControl?: ReactNode;
}

/** A tab that shows one period of the current ledger, with a stepper in its header. */
export function PeriodScreen({ title, selection, maxDay, unitControl, children }: PeriodScreenProps): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const hasSeveralLedgers = useLedgerList().length > 1;
  const { period, isCurrent, selectPeriod, selectCurrentPeriod } = selection;

  return (
    <Screen
      isTab
      title={title}
      subtitle={hasSeveralLedgers ? ledger.name : undefined}
      headerActions={
        !isCurrent && (
          <IconButton
            icon="today-outline"
            label={t(`reports.stepper.current.${period.unit}`)}
            color="onGradient"
            onPress={selectCurrentPeriod}
          />
        )
      }
      hero={
        <Box gap="sm" paddingHorizontal="gutter" style={{ paddingBottom: SPACE.gutter }}>
          {unitControl}
          <PeriodStepper period={period} maxDay={maxDay} onChange={selectPeriod} isOnGradient />
        </Box>
      }
    >
      {/* The key discards the placeholder data of another ledger, whose currency may differ. */}
      <Fragment key={ledger.id}>{children}</Fragment>
    </Screen>
  );
}
