import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { Controller, useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Entry } from '@/core/records/kinds';
import { DiscardChangesSheet } from '@/src/components/common/DiscardChangesSheet';
import { LockNotice } from '@/src/components/common/LockNotice';
import { PhotoField } from '@/src/components/photos/PhotoField';
import { OccurrenceNotice } from '@/src/components/repeats/OccurrenceNotice';
import { Button, Screen } from '@/src/components/ui';
import { useCurrentLedger, useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { clearSuspendedEntry, suspendEntry, useRecoveredValues } from '@/src/hooks/useEntryRecovery';
import { useLocale } from '@/src/hooks/useLocale';
import { usePhotoPicker } from '@/src/hooks/usePhotos';
import { useValidationContext } from '@/src/hooks/useValidationContext';
import { playSaveHaptic } from '@/src/services/haptics';
import type { Photo } from '@/src/services/photos';
import {
  createEntryFormSchema,
  createEntryFormValues,
  type EntryFormOutput,
  type EntryFormValues,
  type InitialEntry,
} from '@/src/validation/entryForm';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryAmountFields } from './EntryAmountFields';
import { EntryDateTimeFields } from './EntryDateTimeFields';
import { EntryNoteField } from './EntryNoteField';
import { EntryRepeatFields } from './EntryRepeatFields';

export type EditedEntry = EntryFormOutput & { photo?: Photo };

interface EntryEditorProps {
  initialEntry: InitialEntry | Entry;
  onSave: (editedEntry: EditedEntry) => Promise<void>;
}

/** The form focuses an invalid text field. Any other field's message could be behind the keyboard. */
function revealErrors(errors: FieldErrors<EntryFormValues>): void {
  if (!errors.amount && !errors.note) Keyboard.dismiss();
}

export function EntryEditor({ initialEntry, onSave }: EntryEditorProps): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const isReadOnly = useIsLedgerReadOnly();
  const validationContext = useValidationContext();
  const [photo, setPhoto] = useState<Photo>();

  const savedEntry = 'id' in initialEntry ? initialEntry : undefined;
  const isNew = savedEntry === undefined;
  const formContext = useMemo(
    () => ({ ...validationContext, initialOccurredAt: initialEntry.occurredAt, isNew }),
    [validationContext, initialEntry.occurredAt, isNew]
  );
  const schema = useMemo(() => createEntryFormSchema(formContext), [formContext]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: createEntryFormValues(initialEntry, formContext.format),
  });
  const { isDirty } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);

  function changePhoto(nextPhoto?: Photo): void {
    setPhoto(nextPhoto);
    form.setValue('attachmentKey', nextPhoto?.key ?? null, { shouldDirty: true });
  }

  const entryId = savedEntry?.id ?? null;
  const photoPicker = usePhotoPicker('attachment', {
    onStart: () => suspendEntry({ entryId, values: form.getValues() }),
    onPicked: changePhoto,
    onSettled: clearSuspendedEntry,
  });

  useRecoveredValues(entryId, (values) => {
    // The suspended `attachmentKey` can name an unsaved photo, whose bytes were only in memory.
    const attachmentKey = initialEntry.attachmentKey ?? null;
    form.reset({ ...values, attachmentKey }, { keepDefaultValues: true, keepFieldsRef: true });
    photoPicker.recoverPhoto();
  });

  async function saveEntry(formOutput: EntryFormOutput): Promise<void> {
    await onSave({ ...formOutput, photo });
    playSaveHaptic();
    discardGuard.closeScreen();
  }

  async function submitForm(): Promise<void> {
    // `handleSubmit` renders every field twice, so it runs only when there are errors to show.
    const result = schema.safeParse(form.getValues());
    return result.success ? saveEntry(result.data) : form.handleSubmit(saveEntry, revealErrors)();
  }

  const saveLabel = t(savedEntry?.isAutomatic && !isDirty ? 'repeats.occurrence.confirm' : 'common.save');
  return (
    <Screen
      title={t(isNew ? 'entry.newTitle' : 'entry.editTitle')}
      subtitle={ledger.name}
      headerActions={savedEntry && <DeleteEntryButton entryId={savedEntry.id} onDeleted={discardGuard.closeScreen} />}
      footer={<Button label={saveLabel} disabled={isReadOnly || photoPicker.isPending} onPress={submitForm} />}
    >
      <LockNotice />
      {savedEntry?.repeatRuleId && <OccurrenceNotice isAutomatic={savedEntry.isAutomatic} />}
      <EntryAmountFields form={form} disabled={isReadOnly} autoFocus={isNew} />
      <EntryNoteField form={form} disabled={isReadOnly} />
      <EntryDateTimeFields form={form} disabled={isReadOnly} />
      {!savedEntry?.repeatRuleId && <EntryRepeatFields form={form} disabled={isReadOnly} formContext={formContext} />}
      <Controller
        control={form.control}
        name="attachmentKey"
        render={({ field }) => (
          <PhotoField
            attachmentKey={field.value}
            unsavedUri={photo?.uri}
            picker={photoPicker}
            onRemove={changePhoto}
            disabled={isReadOnly}
          />
        )}
      />
      <DiscardChangesSheet guard={discardGuard} />
    </Screen>
  );
}
