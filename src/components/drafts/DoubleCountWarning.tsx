import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listDoubleCountedDrafts, type ReviewRow } from '@/core/drafts/review';
import { Box, Icon, Text, Touchable } from '@/src/components/ui';

interface DoubleCountWarningProps {
  rows: ReviewRow[];
  onSelect: (draftIds: string[], isSelected: boolean) => void;
}

/** Select all also selects the duplicates and transfers, which can be far outside the visible rows. */
export function DoubleCountWarning({ rows, onSelect }: DoubleCountWarningProps): ReactNode {
  const { t } = useTranslation();
  const draftIds = listDoubleCountedDrafts(rows).map(({ id }) => id);
  if (draftIds.length === 0) return null;

  return (
    <Box row gap="sm" paddingHorizontal="md" radius="control" tint="warningFill" aria-live="polite">
      <Icon name="warning-outline" size="sm" color="warning" />
      <Box fill paddingVertical="xs">
        <Text variant="caption">{t('drafts.doubleCount.message', { count: draftIds.length })}</Text>
      </Box>
      <Touchable onPress={() => onSelect(draftIds, false)}>
        <Text color="warning" bold>
          {t('drafts.doubleCount.deselect')}
        </Text>
      </Touchable>
    </Box>
  );
}
