import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getDay, getTime, toOffsetDateTime } from '@/core/calendar/dateTime';
import { useBudgetAlerts } from '@/src/hooks/useBudgetAlerts';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useCreateEntry } from '@/src/hooks/useEntries';
import { useServices } from '@/src/hooks/useServices';
import { resolveOccurredAt } from '@/src/validation/entryForm';
import { newEntryParamsSchema } from '@/src/validation/entryParams';

import { EntryEditor, type EditedEntry } from './EntryEditor';

export function NewEntryScreen(): ReactNode {
  const { clock } = useServices();
  const ledgerId = useCurrentLedger().id;
  const createEntry = useCreateEntry();
  const showBudgetAlerts = useBudgetAlerts();
  // The id exists before the first save, so that a repeated save cannot create a second entry.
  const [id] = useState(randomUUID);
  const [openedAt] = useState(() => toOffsetDateTime(clock.now()));
  const { type = 'expense', day = getDay(openedAt), frequency } = newEntryParamsSchema.parse(useLocalSearchParams());
  const occurredAt = resolveOccurredAt(openedAt, day, getTime(openedAt));

  async function saveEntry(editedEntry: EditedEntry): Promise<void> {
    await createEntry({ ...editedEntry, id, ledgerId });
    showBudgetAlerts({ savedEntries: [{ ...editedEntry.fields, ledgerId }], replacedEntries: [] });
  }

  return <EntryEditor initialEntry={{ type, occurredAt, frequency }} onSave={saveEntry} />;
}
