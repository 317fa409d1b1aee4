import type { ReactNode } from 'react';

import { canRefreshTips, type TipSet } from '@/core/tips/tipSet';
import { Box, Button, Text } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLocale } from '@/src/hooks/useLocale';

interface RefreshBarProps {
  tipSet: TipSet;
  onRefresh: () => Promise<void>;
}

export function RefreshBar({ tipSet, onRefresh }: RefreshBarProps): ReactNode {
  const { t, formatDay } = useLocale();
  const isOnline = useIsOnline();
  const today = useToday();
  const canRefresh = canRefreshTips(tipSet, today);
  const updateDay = tipSet.summary.today;

  return (
    <Box row wrap justify="space-between" gap="md">
      <Box shrink aria-live="polite">
        <Text variant="label">
          {updateDay === today ? t('tips.updatedToday') : t('tips.updatedOn', { day: formatDay(updateDay) })}
        </Text>
        {!canRefresh && (
          <Text variant="caption" color="muted">
            {t('tips.refreshTomorrow')}
          </Text>
        )}
      </Box>
      <Button
        label={t('tips.refresh')}
        icon="refresh-outline"
        variant="secondary"
        disabled={!canRefresh || !isOnline}
        onPress={onRefresh}
      />
    </Box>
  );
}
