import type { PropsWithChildren, ReactNode } from 'react';

import type { SmartSource } from '@/core/api/smart';
import { PhotoThumbnail } from '@/src/components/photos/PhotoThumbnail';
import { Box, IconTile, Text } from '@/src/components/ui';
import { SOURCE_APPEARANCES } from '@/src/constants/smart.config';
import { useLocale } from '@/src/hooks/useLocale';
import { LIMIT_VALUES } from '@/src/utils/smartErrors';

interface SourceIntroProps extends PropsWithChildren {
  source: Exclude<SmartSource, 'paste'>;
  /** The submitted photo, which replaces the icon. */
  photoUri?: string;
}

export function SourceIntro({ source, photoUri, children }: SourceIntroProps): ReactNode {
  const { t } = useLocale();
  const { icon, color } = SOURCE_APPEARANCES[source];
  return (
    <Box align="center" gap="md" paddingVertical="lg">
      {photoUri ? <PhotoThumbnail uri={photoUri} /> : <IconTile large name={icon} color={color} />}
      <Text variant="headline" align="center" role="heading">
        {t(`smart.${source}.heading`)}
      </Text>
      <Text color="muted" align="center">
        {t(`smart.${source}.description`, LIMIT_VALUES)}
      </Text>
      {children}
    </Box>
  );
}
