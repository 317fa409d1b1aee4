import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box, IconButton } from '@/src/components/ui';

export function AllGoalsButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Box background="gradientInset" radius="pill">
      <IconButton
        icon="flag-outline"
        label={t('goals.allGoals')}
        color="onGradient"
        onPress={() => router.navigate('/goal')}
      />
    </Box>
  );
}
