import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormSheet } from '@/src/components/common/FormSheet';
import { FormTextField } from '@/src/components/common/FormTextField';
import { CurrencyField } from '@/src/components/currencies/CurrencyField';
import { Button } from '@/src/components/ui';
import { useCurrentLedger, useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useCreateLedger } from '@/src/hooks/useLedgerActions';
import { useLocale } from '@/src/hooks/useLocale';
import { playSaveHaptic } from '@/src/services/haptics';
import { updatePreferences } from '@/src/store/preferencesStore';
import { createLedgerFormSchema, type LedgerFormValues } from '@/src/validation/ledgerForm';

/** Creates a ledger and selects it. Mount it to open it. */
export function NewLedgerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const ledgers = useLedgerList();
  const { currency } = useCurrentLedger();
  const createLedger = useCreateLedger();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLedgerFormSchema(t, ledgers)),
    defaultValues: { name: '', currency },
  });

  async function saveLedger(values: LedgerFormValues): Promise<void> {
    updatePreferences({ selectedLedgerId: await createLedger.mutateAsync(values) });
    playSaveHaptic();
    onClose();
  }

  return (
    <FormSheet
      visible
      title={t('ledgers.newTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveLedger)} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('ledgers.namePlaceholder')}
        autoFocus
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
