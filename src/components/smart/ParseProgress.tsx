import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';

import { Box, Button, Text } from '@/src/components/ui';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';
import type { SmartParse } from '@/src/hooks/useSmartParse';

export function ParseProgress({ parse }: { parse: SmartParse }): ReactNode {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const message = t(`smart.${parse.source}.progress`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <>
      <Box row justify="center" gap="md" paddingVertical="sm">
        <ActivityIndicator color={colors.primary} accessible accessibilityLabel={t('common.loading')} />
        <Text variant="label">{message}</Text>
      </Box>
      <Button variant="secondary" label={t('common.cancel')} onPress={parse.cancelRequest} />
    </>
  );
}
