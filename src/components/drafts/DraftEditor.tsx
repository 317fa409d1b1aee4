import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { EditableDraft } from '@/core/drafts/edits';
import { DiscardChangesSheet } from '@/src/components/common/DiscardChangesSheet';
import { LockNotice } from '@/src/components/common/LockNotice';
import { DeleteButton } from '@/src/components/entries/DeleteButton';
import { EntryAmountFields } from '@/src/components/entries/EntryAmountFields';
import { EntryDateTimeFields } from '@/src/components/entries/EntryDateTimeFields';
import { EntryNoteField } from '@/src/components/entries/EntryNoteField';
import { Button, Notice, RowGroup, Screen, SwitchRow } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useDiscardDrafts, useUpdateDraft } from '@/src/hooks/useDraftActions';
import { useLocale } from '@/src/hooks/useLocale';
import { useValidationContext } from '@/src/hooks/useValidationContext';
import { createEntryFormSchema, createEntryFormValues, type EntryFormOutput } from '@/src/validation/entryForm';

import { OriginalAmountNotice } from './OriginalAmountNotice';
import { ReceiptPhoto } from './ReceiptPhoto';
import { TranscriptCard } from './TranscriptCard';

export function DraftEditor({ batch, draft, sameMerchantIds }: EditableDraft): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const validationContext = useValidationContext();
  const updateMutation = useUpdateDraft();
  const discardMutation = useDiscardDrafts();
  const [isCurrencyCorrected, setIsCurrencyCorrected] = useState(false);
  const [isCategoryShared, setIsCategoryShared] = useState(false);

  const { format } = validationContext;
  const needsAmount = draft.currency !== format.currency;
  const resolver = useMemo(
    () =>
      zodResolver(createEntryFormSchema({ ...validationContext, initialOccurredAt: draft.occurredAt, isNew: true })),
    [validationContext, draft.occurredAt]
  );
  const initialEntry = {
    ...draft,
    amountMinor: needsAmount ? undefined : draft.amountMinor,
    categoryId: draft.categoryId ?? undefined,
  };
  const form = useForm({ resolver, defaultValues: createEntryFormValues(initialEntry, format) });
  const { isDirty, dirtyFields } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);
  const canShareCategory = sameMerchantIds.length > 0 && dirtyFields.categoryId && !dirtyFields.type;

  async function confirmDraft({ fields }: EntryFormOutput): Promise<void> {
    await updateMutation.mutateAsync({
      draftId: draft.id,
      edit: { ...fields, currency: format.currency, isCurrencyCorrected },
      recategorizedIds: canShareCategory && isCategoryShared ? sameMerchantIds : undefined,
    });
    discardGuard.closeScreen();
  }

  async function discardDraft(): Promise<void> {
    await discardMutation.mutateAsync({ batchId: batch.id, draftIds: [draft.id] });
    discardGuard.closeScreen();
  }

  function correctCurrency(amountText: string): void {
    setIsCurrencyCorrected(true);
    form.setValue('amount', amountText, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      title={t('drafts.editor.title')}
      subtitle={draft.note}
      headerActions={
        <DeleteButton
          label={t('drafts.discard.single')}
          title={t('drafts.discard.title', { count: 1 })}
          message={t('drafts.discard.message')}
          confirmLabel={t('drafts.discard.confirm')}
          onConfirmed={discardDraft}
        />
      }
      footer={<Button label={t('common.done')} disabled={isReadOnly} onPress={form.handleSubmit(confirmDraft)} />}
    >
      <LockNotice />
      {batch.photoKey && <ReceiptPhoto compact batchId={batch.id} />}
      {batch.transcript ? <TranscriptCard transcript={batch.transcript} /> : null}
      {draft.warnings.map((warning) => (
        <Notice key={warning} color="warning" message={t(`drafts.warnings.${warning}`)} />
      ))}
      {!isCurrencyCorrected && <OriginalAmountNotice draft={draft} onCorrectCurrency={correctCurrency} />}
      <EntryAmountFields form={form} disabled={isReadOnly} autoFocus={needsAmount} />
      {canShareCategory && (
        <RowGroup>
          <SwitchRow
            label={t('drafts.editor.sameMerchant', { count: sameMerchantIds.length })}
            value={isCategoryShared}
            onChange={setIsCategoryShared}
          />
        </RowGroup>
      )}
      <EntryDateTimeFields form={form} disabled={isReadOnly} />
      <EntryNoteField form={form} disabled={isReadOnly} />
      <DiscardChangesSheet guard={discardGuard} />
    </Screen>
  );
}
