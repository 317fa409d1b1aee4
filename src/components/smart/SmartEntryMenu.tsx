import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SMART_SOURCES, type SmartSource } from '@/core/api/smart';
import { PendingDraftsLink } from '@/src/components/drafts/PendingDraftsLink';
import { Badge, Box, ListRow, Sheet, type SheetProps } from '@/src/components/ui';
import { SOURCE_APPEARANCES } from '@/src/constants/smart.config';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { openPaywall } from '@/src/utils/navigation';

import { SmartOfflineNotice } from './SmartOfflineNotice';

export function SmartEntryMenu({ visible, onClose }: Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  const { t } = useLocale();
  const isVip = usePlan() === 'vip';

  function openSource(source: SmartSource): void {
    onClose();
    const route = `/smart/${source}` as const;
    if (isVip) router.navigate(route);
    else openPaywall('smartEntry', route);
  }

  return (
    <Sheet title={t('smart.title')} visible={visible} onClose={onClose} padded={false}>
      <PendingDraftsLink fullWidth onOpen={onClose} />
      <Box paddingHorizontal="lg" paddingVertical="xs">
        {isVip && <SmartOfflineNotice />}
      </Box>
      {SMART_SOURCES.map((source) => (
        <ListRow
          key={source}
          icon={SOURCE_APPEARANCES[source].icon}
          iconColor={SOURCE_APPEARANCES[source].color}
          label={t(`smart.${source}.title`)}
          caption={t(`smart.${source}.caption`)}
          trailing={isVip ? undefined : <Badge icon="diamond-outline" label={t('common.vip')} />}
          onPress={() => openSource(source)}
        />
      ))}
    </Sheet>
  );
}
