import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LimitStatus } from '@/core/budgets/limits';
import type { LimitProgress } from '@/core/budgets/monthBudget';
import { Box, Icon, ProgressBar, Text } from '@/src/components/ui';
import { SPACE, type ColorToken } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

const STATUS_COLORS: Record<LimitStatus, { fill: ColorToken; text: ColorToken }> = {
  withinLimit: { fill: 'primary', text: 'muted' },
  nearLimit: { fill: 'warningFill', text: 'warning' },
  overLimit: { fill: 'dangerFill', text: 'danger' },
};

interface LimitBarProps {
  /** The bar's name for screen readers. */
  label: string;
  progress: LimitProgress;
  /** Names the pace mark. Set it on the first bar of a screen. */
  showsLegend?: boolean;
}

/** The spacers divide the free width at `fraction`, so the text is above the mark and never leaves the row. */
function PaceLegend({ fraction }: { fraction: number }): ReactNode {
  const { t } = useLocale();
  return (
    <Box row aria-hidden style={styles.legend}>
      <Box style={{ flexGrow: fraction }} />
      <Text variant="caption" color="muted">
        {t('budgets.paceLegend')}
      </Text>
      <Box style={{ flexGrow: 1 - fraction }} />
    </Box>
  );
}

/** A progress bar with today's pace mark, above its status and the remaining or excess amount. */
export function LimitBar({ label, progress, showsLegend }: LimitBarProps): ReactNode {
  const { t, formatPercent } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const { limitMinor, spentMinor, usedPercent, status, pace } = progress;
  const colors = STATUS_COLORS[status];
  const isOverLimit = status === 'overLimit';
  const paceFraction = pace ? pace.evenPaceMinor / limitMinor : undefined;
  const percentText = formatPercent(usedPercent / 100);

  return (
    <Box gap="sm">
      {showsLegend && paceFraction !== undefined && <PaceLegend fraction={paceFraction} />}
      <ProgressBar label={label} fraction={spentMinor / limitMinor} markerFraction={paceFraction} color={colors.fill} />
      <Box row wrap justify="space-between" gap="xs">
        {status === 'withinLimit' ? (
          <Text variant="caption" color={colors.text} tabular>
            {percentText}
          </Text>
        ) : (
          <Box row shrink gap="xs">
            <Icon name={isOverLimit ? 'alert-circle' : 'warning'} size="sm" color={colors.fill} />
            <Text variant="caption" color={colors.text} bold tabular>
              {`${percentText} · ${t(`budgets.status.${spentMinor === limitMinor ? 'atLimit' : status}`)}`}
            </Text>
          </Box>
        )}
        <Text variant="caption" color={colors.text} tabular>
          {t(isOverLimit ? 'budgets.excess' : 'budgets.remaining', {
            amount: formatMoney(Math.abs(limitMinor - spentMinor)),
          })}
        </Text>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({ legend: { marginVertical: -SPACE.xs } });
