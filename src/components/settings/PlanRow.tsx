import type { ReactNode } from 'react';

import { ListRow } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { useVipExpiryText } from '@/src/hooks/useSubscription';
import { openPaywall } from '@/src/utils/navigation';

export function PlanRow(): ReactNode {
  const { t } = useLocale();
  const plan = usePlan();
  const date = useVipExpiryText();
  const expiryKey = plan === 'vip' ? 'settings.plan.activeUntil' : 'settings.plan.endedOn';

  return (
    <ListRow
      icon="diamond-outline"
      iconColor="violet"
      label={t(`settings.plan.${plan}`)}
      caption={date === null ? t('settings.plan.upgrade') : t(expiryKey, { date })}
      onPress={openPaywall}
    />
  );
}
