import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { Box, Icon, Sheet, Text, Touchable } from '@/src/components/ui';
import { MAX_COMPACT_SKIPPED_COUNT } from '@/src/constants/smart.config';
import { useLocale } from '@/src/hooks/useLocale';

/** Counts the skipped rows, and opens a sheet with `children`, their list. Renders nothing for a count of 0. */
export function SkippedNotice({ count, children }: PropsWithChildren<{ count: number }>): ReactNode {
  const { t } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (count === 0) return null;

  const title = t('drafts.skipped.count', { count });
  return (
    <>
      <Touchable onPress={() => setIsSheetVisible(true)}>
        <Box row gap="md" padding="md" radius="card" tint="primary">
          <Icon name="eye-off-outline" color="primary" />
          <Box fill row wrap justify="space-between" gap="xs">
            <Text>{title}</Text>
            <Text color="primary" bold>
              {t('drafts.skipped.show')}
            </Text>
          </Box>
        </Box>
      </Touchable>
      <Sheet
        title={title}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        scrollable={count <= MAX_COMPACT_SKIPPED_COUNT}
      >
        {children}
      </Sheet>
    </>
  );
}
