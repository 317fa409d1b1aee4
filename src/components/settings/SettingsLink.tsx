import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, type IconName } from '@/src/components/ui';
import type { ColorToken } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

interface SettingsLinkProps {
  /** The key of the row's label and caption in the settings strings. */
  name: 'categories' | 'goals' | 'repeats' | 'reminder' | 'themes' | 'backup';
  href: Href;
  icon: IconName;
  iconColor: ColorToken;
}

export function SettingsLink({ name, href, ...iconProps }: SettingsLinkProps): ReactNode {
  const { t } = useLocale();
  return (
    <ListRow
      {...iconProps}
      label={t(`settings.${name}.label`)}
      caption={t(`settings.${name}.caption`)}
      onPress={() => router.navigate(href)}
    />
  );
}
