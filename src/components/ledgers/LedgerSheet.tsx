import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { isLedgerReadOnly } from '@/core/plans';
import type { Ledger } from '@/core/records/kinds';
import { FormSheet } from '@/src/components/common/FormSheet';
import { FormTextField } from '@/src/components/common/FormTextField';
import { Button } from '@/src/components/ui';
import { useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useRenameLedger } from '@/src/hooks/useLedgerActions';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { playSaveHaptic } from '@/src/services/haptics';
import { createLedgerFormSchema, type LedgerFormValues } from '@/src/validation/ledgerForm';

import { LedgerActionList } from './LedgerActionList';

/** A ledger's actions. Rename replaces them with its form, in the same modal. Mount it to open it. */
export function LedgerSheet({ ledger, onClose }: { ledger: Ledger; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const isReadOnly = isLedgerReadOnly(ledger, usePlan());
  const otherLedgers = useLedgerList().filter(({ id }) => id !== ledger.id);
  const renameLedger = useRenameLedger();
  const [isRenaming, setIsRenaming] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLedgerFormSchema(t, otherLedgers)),
    defaultValues: { name: ledger.name, currency: ledger.currency },
  });

  async function saveName({ name }: LedgerFormValues): Promise<void> {
    await renameLedger.mutateAsync({ id: ledger.id, name });
    playSaveHaptic();
    onClose();
  }

  if (isRenaming && !isReadOnly) {
    return (
      <FormSheet
        visible
        title={t('ledgers.rename')}
        isDirty={formState.isDirty}
        onClose={onClose}
        footer={<Button label={t('common.save')} onPress={handleSubmit(saveName)} />}
      >
        <FormTextField control={control} name="name" label={t('common.name')} autoFocus selectTextOnFocus />
      </FormSheet>
    );
  }
  return (
    <FormSheet visible title={ledger.name} isDirty={false} padded={false} onClose={onClose}>
      <LedgerActionList
        ledger={ledger}
        isReadOnly={isReadOnly}
        onRename={() => setIsRenaming(true)}
        onClose={onClose}
      />
    </FormSheet>
  );
}
