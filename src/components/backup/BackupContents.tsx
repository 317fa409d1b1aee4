import type { ReactNode } from 'react';

import type { BackupPreview } from '@/core/backup';
import { getDay, getTime, toOffsetDateTime } from '@/core/calendar/dateTime';
import { ListRow, RowGroup, Section } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

export function BackupContents({ preview }: { preview: BackupPreview }): ReactNode {
  const { t, formatDay, formatTime } = useLocale();
  const { ledgers, goalCount, photoCount } = preview;
  const createdAt = toOffsetDateTime(preview.createdAt);

  return (
    <Section title={t('backup.preview.title')}>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          iconColor="slate"
          label={t('backup.preview.createdAt')}
          caption={`${formatDay(getDay(createdAt))} · ${formatTime(getTime(createdAt))}`}
        />
        {ledgers.map(({ id, name, currency, entryCount }) => (
          <ListRow
            key={id}
            icon="book-outline"
            label={name}
            caption={`${currency} · ${t('backup.preview.entries', { count: entryCount })}`}
          />
        ))}
        {goalCount > 0 && (
          <ListRow icon="flag-outline" iconColor="pink" label={t('backup.preview.goals', { count: goalCount })} />
        )}
        {photoCount > 0 && (
          <ListRow icon="image-outline" iconColor="teal" label={t('backup.preview.photos', { count: photoCount })} />
        )}
      </RowGroup>
    </Section>
  );
}
