import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { SkippedRow } from '@/core/api/smart';
import { Box, Divider, QueryFallback, Text } from '@/src/components/ui';
import { MAX_COMPACT_SKIPPED_COUNT } from '@/src/constants/smart.config';
import { useSkippedRows } from '@/src/hooks/useDrafts';
import { useLocale } from '@/src/hooks/useLocale';

function SkippedItem({ row: { reason, text } }: { row: SkippedRow }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Divider />
      <Box accessible gap="xs" paddingVertical="md">
        <Text bold>{t(`drafts.skipped.reasons.${reason}`)}</Text>
        <Text color="muted">{text}</Text>
      </Box>
    </>
  );
}

export function SkippedList({ rows }: { rows: SkippedRow[] }): ReactNode {
  if (rows.length > MAX_COMPACT_SKIPPED_COUNT) {
    return <FlashList data={rows} renderItem={({ item }) => <SkippedItem row={item} />} />;
  }
  return (
    <Box>
      {rows.map((row, index) => (
        <SkippedItem key={index} row={row} />
      ))}
    </Box>
  );
}

export function StoredSkippedList({ batchId }: { batchId: string }): ReactNode {
  const query = useSkippedRows(batchId);
  return query.data ? <SkippedList rows={query.data} /> : <QueryFallback query={query} />;
}
