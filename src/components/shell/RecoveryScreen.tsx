import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { EmptyState, Screen, type IconName } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

const ICONS = {
  crash: 'construct-outline',
  openFailed: 'server-outline',
  newerData: 'arrow-up-circle-outline',
  otherTab: 'browsers-outline',
} satisfies Record<string, IconName>;

interface RecoveryScreenProps {
  cause: keyof typeof ICONS;
  onRetry?: () => unknown;
}

/** Shown when the app cannot continue. It never changes stored data. */
export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useLocale();
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen isTab title={t('shell.appName')}>
      <EmptyState
        icon={ICONS[cause]}
        message={t(`shell.recovery.${cause}.title`)}
        detail={t(`shell.recovery.${cause}.detail`)}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
