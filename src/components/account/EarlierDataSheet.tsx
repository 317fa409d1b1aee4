import { useState, type ReactNode } from 'react';

import { Button, ConfirmSheet } from '@/src/components/ui';
import { useAccountManager, useSession } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';

/** The earlier account may have been deleted on purpose, so its data is uploaded only if the user agrees. */
export function EarlierDataSheet(): ReactNode {
  const { t } = useLocale();
  const accountManager = useAccountManager();
  const email = useSession()?.email;
  const [step, setStep] = useState<'offer' | 'confirmErase' | 'postponed'>('offer');

  if (step === 'confirmErase') {
    return (
      <ConfirmSheet
        visible
        destructive
        title={t('account.earlierData.erase')}
        message={t('account.earlierData.eraseMessage')}
        confirmLabel={t('account.deletion.confirm')}
        onConfirm={() => accountManager.resolveEarlierData('erase')}
        onClose={() => setStep('offer')}
      />
    );
  }
  return (
    <ConfirmSheet
      visible={step === 'offer'}
      title={t('account.earlierData.title')}
      message={t('account.earlierData.message', { email })}
      confirmLabel={t('account.earlierData.add')}
      cancelLabel={t('account.earlierData.later')}
      onConfirm={() => accountManager.resolveEarlierData('add')}
      onClose={() => setStep('postponed')}
    >
      <Button
        variant="dangerSecondary"
        label={t('account.earlierData.erase')}
        onPress={() => setStep('confirmErase')}
      />
    </ConfirmSheet>
  );
}
