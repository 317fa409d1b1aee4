import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { QueryFallback, Screen } from '@/src/components/ui';
import { useEditableDraft } from '@/src/hooks/useDrafts';
import { useLocale } from '@/src/hooks/useLocale';

import { DraftEditor } from './DraftEditor';

export function EditDraftScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableDraft(id);

  if (query.data) return <DraftEditor key={id} {...query.data} />;
  if (query.data === null) return <NotFoundScreen />;
  return (
    <Screen title={t('drafts.editor.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
