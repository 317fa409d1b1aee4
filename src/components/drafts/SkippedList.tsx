import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkippedRow } from '@/core/api/smart';
import { Box, Divider, QueryFallback, Text } from '@/src/components/ui';
import { useSkippedRows } from '@/src/hooks/useDrafts';

export function SkippedList({ rows }: { rows: SkippedRow[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <FlashList
      data={rows}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <Box accessible gap="xs" paddingVertical="md">
          <Text bold>{t(`drafts.skipped.reasons.${item.reason}`)}</Text>
          <Text color="muted">{item.text}</Text>
        </Box>
      )}
    />
  );
}

export function StoredSkippedList({ batchId }: { batchId: string }): ReactNode {
  const query = useSkippedRows(batchId);
  return query.data ? <SkippedList rows={query.data} /> : <QueryFallback query={query} />;
}
