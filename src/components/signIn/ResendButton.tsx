import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui';
import { useClockValue } from '@/src/hooks/useClock';
import { useServices } from '@/src/hooks/useServices';

const RESEND_DELAY_MS = 30_000;

/** Counts down from the time it mounts. */
export function ResendButton({ onPress }: { onPress: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [enabledAt] = useState(() => clock.now() + RESEND_DELAY_MS);
  const seconds = useClockValue((nowMs) => Math.max(0, Math.ceil((enabledAt - nowMs) / 1000)));
  const label = seconds > 0 ? t('signIn.code.resendIn', { seconds }) : t('signIn.code.resend');
  return <Button variant="plain" label={label} disabled={seconds > 0} onPress={onPress} />;
}
