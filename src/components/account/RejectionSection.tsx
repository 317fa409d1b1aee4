import type { ReactNode } from 'react';

import { ListRow, RowGroup, Section } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useRejections } from '@/src/hooks/useSyncStatus';

export function RejectionSection(): ReactNode {
  const { t } = useLocale();
  const rejections = useRejections();
  if (rejections.length === 0) return null;

  return (
    <Section title={t('account.rejections.title')}>
      <RowGroup>
        {rejections.map(({ sequence, title, reason }) => (
          <ListRow key={sequence} label={title || t('account.rejections.untitled')} caption={reason} />
        ))}
      </RowGroup>
    </Section>
  );
}
