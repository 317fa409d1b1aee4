import type { ReactNode } from 'react';

import type { LimitProgress } from '@/core/budgets/monthBudget';
import { Text } from '@/src/components/ui';
import { MAX_FONT_SCALES, TEXT_STYLES } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

/** Renders "$170.00 of $200.00" with the spent amount emphasized. */
export function SpentOfLimit({ progress, large }: { progress: LimitProgress; large?: boolean }): ReactNode {
  const { t } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const variant = large ? 'headline' : 'body';
  return (
    <Text variant={variant} bold tabular>
      {`${formatMoney(progress.spentMinor)} `}
      <Text
        color="muted"
        tabular
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        style={{ lineHeight: TEXT_STYLES[variant].lineHeight }}
      >
        {t('budgets.ofLimit', { limit: formatMoney(progress.limitMinor) })}
      </Text>
    </Text>
  );
}
