import { useState, type ReactNode } from 'react';

import { CategoryPicker } from '@/src/components/categories/CategoryPicker';
import { EntryTypeControl } from '@/src/components/entries/EntryTypeControl';
import { Sheet, Text } from '@/src/components/ui';
import { useSetDraftCategory } from '@/src/hooks/useDraftActions';
import { useLocale } from '@/src/hooks/useLocale';

import type { DraftSheetProps } from './draftSheet.types';

/** A category has one type, so a mixed selection is categorized one type at a time. */
export function BulkCategorySheet({ batchId, drafts, onClose }: DraftSheetProps): ReactNode {
  const { t } = useLocale();
  const { mutate, isPending } = useSetDraftCategory();
  const [type, setType] = useState(drafts[0]?.type ?? 'expense');
  const draftIds = drafts.filter((draft) => draft.type === type).map(({ id }) => id);

  return (
    <Sheet visible title={t('drafts.category.title')} onClose={onClose}>
      {draftIds.length < drafts.length && <EntryTypeControl value={type} onChange={setType} />}
      <Text color="muted">{t('drafts.category.appliesTo', { count: draftIds.length })}</Text>
      <CategoryPicker
        type={type}
        value=""
        disabled={isPending}
        onChange={(categoryId) => mutate({ batchId, draftIds, categoryId }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
