import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/src/components/ui';
import { useRejections } from '@/src/hooks/useSyncStatus';

export function RejectionSection(): ReactNode {
  const { t } = useTranslation();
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
