import type { ReactNode } from 'react';

import { shiftPeriod } from '@/core/calendar/period';
import type { Report } from '@/core/reports/report';
import { Box, IconTile, RowGroup, Text } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import { formatDayRange, formatPeriod } from '@/src/utils/formatPeriod';

import { AmountRow } from './AmountRow';

const TOTAL_ROWS = [
  { name: 'income', icon: 'add', color: 'positive' },
  { name: 'expense', icon: 'remove', color: 'danger' },
  { name: 'net', icon: 'wallet-outline', color: 'primary' },
] as const;

function ComparisonCaption({ report: { period, comparisonRange, totals } }: { report: Report }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { isPartial } = comparisonRange;
  const dayStyle = period.unit === 'year' ? 'medium' : 'monthDay';
  const range = isPartial
    ? formatDayRange(comparisonRange, locale, dayStyle)
    : formatPeriod(shiftPeriod(period, -1), locale, today);
  const comparisonKey = isPartial ? 'partial' : 'whole';

  return (
    <Text variant="caption" color="muted" align="center">
      {t(`reports.comparison.${totals.net.change ? comparisonKey : 'unavailable'}`, { range })}
    </Text>
  );
}

export function TotalsCard({ report }: { report: Report }): ReactNode {
  const { t } = useLocale();
  const { formatMoney, formatSignedMoney } = useMoneyFormat();

  return (
    <Box gap="sm">
      <RowGroup>
        {TOTAL_ROWS.map(({ name, icon, color }) => {
          const { totalMinor, change } = report.totals[name];
          return (
            <Box key={name} accessible role="group">
              <AmountRow
                leading={<IconTile name={icon} color={color} />}
                label={t(`reports.totals.${name}`)}
                amountText={name === 'net' ? formatSignedMoney(totalMinor) : formatMoney(totalMinor)}
                change={change}
                isIncreaseFavorable={name !== 'expense'}
              />
            </Box>
          );
        })}
      </RowGroup>
      <ComparisonCaption report={report} />
    </Box>
  );
}
