import { useState, type ReactNode } from 'react';

import { ConfirmSheet, TextField } from '@/src/components/ui';
import { useAccountManager, useSession } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

/** Both steps render one sheet, because iOS cannot present a second one while the first is closing. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const accountManager = useAccountManager();
  const isSignedIn = useSession() !== null;
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<'confirming' | 'deleting' | 'failed' | 'deleted'>('confirming');

  function deleteAccount(): Promise<void> {
    setStatus('deleting');
    return accountManager.deleteAccount().then(
      () => setStatus('deleted'),
      () => setStatus('failed')
    );
  }

  if (status === 'deleted') {
    return (
      <ConfirmSheet
        visible
        destructive
        title={t('account.erase.title')}
        message={t('account.erase.message')}
        confirmLabel={t('account.erase.confirm')}
        cancelLabel={t('account.erase.keep')}
        onConfirm={() => accountManager.eraseUnownedData()}
        onClose={onClose}
      />
    );
  }

  const failureText = isSignedIn ? t('account.deletion.failed') : t('account.deletion.signedOut');
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      confirmDisabled={!isSignedIn || typedText.normalize('NFKC').trim() !== CONFIRMATION_WORD}
      onConfirm={deleteAccount}
      onClose={() => status !== 'deleting' && onClose()}
    >
      <TextField
        label={t('account.deletion.field', { word: CONFIRMATION_WORD })}
        error={status === 'failed' ? failureText : undefined}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
