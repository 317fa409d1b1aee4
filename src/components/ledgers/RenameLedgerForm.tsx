import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@/core/records/kinds';
import { FormTextField } from '@/src/components/common/FormTextField';
import { Button } from '@/src/components/ui';
import { useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useRenameLedger } from '@/src/hooks/useLedgerActions';
import { playSaveHaptic } from '@/src/services/haptics';
import { createLedgerFormSchema, type LedgerFormValues } from '@/src/validation/ledgerForm';

export function RenameLedgerForm({ ledger, onSaved }: { ledger: Ledger; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const otherLedgers = useLedgerList().filter(({ id }) => id !== ledger.id);
  const renameLedger = useRenameLedger();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createLedgerFormSchema(t, otherLedgers)),
    defaultValues: { name: ledger.name, currency: ledger.currency },
  });

  async function saveName({ name }: LedgerFormValues): Promise<void> {
    await renameLedger.mutateAsync({ id: ledger.id, name });
    playSaveHaptic();
    onSaved();
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} autoFocus selectTextOnFocus />
      <Button label={t('common.save')} onPress={handleSubmit(saveName)} />
    </>
  );
}
