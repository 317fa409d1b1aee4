import { useState, type ReactNode } from 'react';

import { Box, Button, Text } from '@/src/components/ui';
import { SIZES } from '@/src/constants/theme';
import { useClockValue } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { useServices } from '@/src/hooks/useServices';

const RESEND_DELAY_MS = 30_000;

/** Counts down from the time it mounts. */
export function ResendButton({ onPress }: { onPress: () => Promise<void> }): ReactNode {
  const { t } = useLocale();
  const { clock } = useServices();
  const [enabledAt] = useState(() => clock.now() + RESEND_DELAY_MS);
  const seconds = useClockValue((nowMs) => Math.max(0, Math.ceil((enabledAt - nowMs) / 1000)));

  if (seconds === 0) return <Button variant="plain" label={t('signIn.code.resend')} onPress={onPress} />;
  return (
    <Box justify="center" style={{ minHeight: SIZES.control }}>
      <Text color="muted" align="center" tabular>
        {t('signIn.code.resendIn', { seconds })}
      </Text>
    </Box>
  );
}
