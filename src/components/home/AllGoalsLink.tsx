import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/src/components/ui';

export function AllGoalsLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.navigate('/goal')} style={{ alignSelf: 'flex-end' }}>
      <Text color="primary" align="right" bold>
        {t('goals.allGoals')}
      </Text>
    </Touchable>
  );
}
