import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/src/components/ui';

export function TranscriptCard({ transcript }: { transcript: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="xs">
      <Text color="muted" bold>
        {t('drafts.transcript')}
      </Text>
      <Text variant="label" accessibilityLanguage="en">
        “{transcript}”
      </Text>
    </Card>
  );
}
