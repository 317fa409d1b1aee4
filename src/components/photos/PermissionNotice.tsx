import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Notice } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { showActionError } from '@/src/services/actionErrors';

const ICONS = { camera: 'camera-outline', microphone: 'mic-outline' } as const;

/** Explains a denied permission and links to the system settings, which a web page cannot open. */
export function PermissionNotice({ permission }: { permission: keyof typeof ICONS }): ReactNode {
  const { t } = useLocale();
  const action = {
    label: t('photos.permissions.openSettings'),
    onPress: () => Linking.openSettings().catch(showActionError),
  };
  const remedy = Platform.OS === 'web' ? { detail: t('photos.permissions.browserHint') } : { action };
  return (
    <Notice color="warning" icon={ICONS[permission]} message={t(`photos.permissions.${permission}`)} {...remedy} />
  );
}
