import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Notice } from '@/src/components/ui';
import { showActionError } from '@/src/services/actionErrors';

const ICONS = { camera: 'camera-outline', microphone: 'mic-outline' } as const;

/** Explains a denied permission and links to the system settings, which a web page cannot open. */
export function PermissionNotice({ permission }: { permission: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  const action = {
    label: t('photos.permissions.openSettings'),
    onPress: () => Linking.openSettings().catch(showActionError),
  };
  const remedy = Platform.OS === 'web' ? { detail: t('photos.permissions.browserHint') } : { action };
  return (
    <Notice color="warning" icon={ICONS[permission]} message={t(`photos.permissions.${permission}`)} {...remedy} />
  );
}
