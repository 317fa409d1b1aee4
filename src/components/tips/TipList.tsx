import type { ReactNode } from 'react';

import { TIPS_LIMITS } from '@/core/api/tips';
import type { TipSet } from '@/core/tips/tipSet';
import { Box, EmptyState } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

import { TipCard } from './TipCard';

export function TipList({ tipSet: { hasEnoughData, tips, summary } }: { tipSet: TipSet }): ReactNode {
  const { t } = useLocale();

  if (!hasEnoughData) {
    const counts = { minCount: TIPS_LIMITS.minExpenseCount, expenseCount: summary.expenseCount };
    return (
      <EmptyState
        icon="bulb-outline"
        message={t('tips.tooLittleData.message')}
        detail={t('tips.tooLittleData.detail', counts)}
      />
    );
  }
  if (tips.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        message={t('tips.nothingToFlag.message')}
        detail={t('tips.nothingToFlag.detail')}
      />
    );
  }
  return (
    <Box gap="md">
      {tips.map((tip, index) => (
        <TipCard key={index} tip={tip} />
      ))}
    </Box>
  );
}
