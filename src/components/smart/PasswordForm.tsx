import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/src/components/common/FormTextField';
import { Button, Card, Notice } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { createPasswordFormSchema } from '@/src/validation/smartForms';

interface PasswordFormProps {
  fileName: string | undefined;
  /** The server rejected the previous password. */
  isIncorrect: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({ fileName, isIncorrect, onSubmit }: PasswordFormProps): ReactNode {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPasswordFormSchema(t)),
    defaultValues: { password: '' },
  });
  const submitPassword = handleSubmit(({ password }) => onSubmit(password));

  return (
    <Card>
      <Notice
        color={isIncorrect ? 'danger' : 'primary'}
        icon="lock-closed-outline"
        message={t(isIncorrect ? 'smart.inputErrors.password_incorrect' : 'smart.inputErrors.password_required')}
        detail={fileName}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('smart.password.label')}
        hint={t('smart.password.hint')}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitPassword()}
      />
      <Button label={t('smart.password.submit')} onPress={submitPassword} />
    </Card>
  );
}
