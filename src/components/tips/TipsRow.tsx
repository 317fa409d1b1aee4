import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, RowGroup } from '@/src/components/ui';
import { usePlan } from '@/src/hooks/usePlan';
import { openPaywall } from '@/src/utils/navigation';

/** Opens Tips, or the Paywall on the free plan. Memoized, because Reports renders on every period step. */
export const TipsRow = memo(function TipsRow(): ReactNode {
  const { t } = useTranslation();
  const isVip = usePlan() === 'vip';
  return (
    <RowGroup>
      <ListRow
        icon="bulb-outline"
        label={t('tips.title')}
        caption={t('tips.caption')}
        trailing={isVip ? undefined : <Badge label={t('common.vip')} icon="diamond-outline" />}
        onPress={() => (isVip ? router.navigate('/tips') : openPaywall('tips'))}
      />
    </RowGroup>
  );
});
