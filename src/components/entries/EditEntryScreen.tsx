import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { pickChangedFields } from '@/core/entries';
import type { Entry } from '@/core/records/kinds';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { QueryFallback, Screen } from '@/src/components/ui';
import { useBudgetAlerts } from '@/src/hooks/useBudgetAlerts';
import { useEntrySnapshot, useUpdateEntry } from '@/src/hooks/useEntries';
import { useLocale } from '@/src/hooks/useLocale';

import { EntryEditor, type EditedEntry } from './EntryEditor';

export function EditEntryScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEntrySnapshot(id);
  const updateEntry = useUpdateEntry();
  const showBudgetAlerts = useBudgetAlerts();

  async function saveEntry(original: Entry, { fields, photo, schedule }: EditedEntry): Promise<void> {
    const { ledgerId } = original;
    await updateEntry({ id, fields: pickChangedFields(original, fields), photo, schedule });
    showBudgetAlerts({ savedEntries: [{ ...fields, ledgerId }], replacedEntries: [original] });
  }

  const entry = query.data;
  if (entry) return <EntryEditor key={entry.id} initialEntry={entry} onSave={(edited) => saveEntry(entry, edited)} />;
  if (entry === null) return <NotFoundScreen />;
  return (
    <Screen title={t('entry.editTitle')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
