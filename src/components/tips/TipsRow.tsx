import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge, ListRow, RowGroup } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { openPaywall } from '@/src/utils/navigation';

/** Opens Tips, or the Paywall on the free plan. */
export function TipsRow(): ReactNode {
  const { t } = useLocale();
  const isVip = usePlan() === 'vip';
  return (
    <RowGroup>
      <ListRow
        icon="bulb-outline"
        label={t('tips.title')}
        caption={t('tips.caption')}
        trailing={isVip ? undefined : <Badge label={t('common.vip')} icon="diamond-outline" />}
        onPress={() => (isVip ? router.navigate('/tips') : openPaywall('tips', '/tips'))}
      />
    </RowGroup>
  );
}
