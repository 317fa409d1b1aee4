import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '@/core/entries';
import type { Entry } from '@/core/records/kinds';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { QueryFallback, Screen } from '@/src/components/ui';
import { useBudgetAlerts } from '@/src/hooks/useBudgetAlerts';
import { useEntrySnapshot, useUpdateEntry } from '@/src/hooks/useEntries';

import { EntryEditor, type EditedEntry } from './EntryEditor';

export function EditEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEntrySnapshot(id);
  const updateMutation = useUpdateEntry();
  const showBudgetAlerts = useBudgetAlerts();

  async function saveEntry(original: Entry, { fields, photo, schedule }: EditedEntry): Promise<void> {
    const { ledgerId } = original;
    await updateMutation.mutateAsync({ id, fields: pickChangedFields(original, fields), photo, schedule });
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
