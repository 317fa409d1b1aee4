import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box, IconButton } from '@/src/components/ui';

import { SmartEntryMenu } from './SmartEntryMenu';

/** Opens the Smart Entry menu from a gradient header. */
export function SmartEntryButton(): ReactNode {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <Box background="gradientInset" radius="pill">
      <IconButton
        icon="sparkles-outline"
        label={t('smart.title')}
        color="onGradient"
        onPress={() => setIsMenuVisible(true)}
      />
      <SmartEntryMenu visible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </Box>
  );
}
