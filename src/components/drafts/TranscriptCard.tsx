import type { ReactNode } from 'react';

import { Card, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

export function TranscriptCard({ transcript }: { transcript: string }): ReactNode {
  const { t } = useLocale();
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
