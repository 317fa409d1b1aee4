import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { DiscardChangesSheet } from '@/src/components/common/DiscardChangesSheet';
import { FormTextField } from '@/src/components/common/FormTextField';
import { Button } from '@/src/components/ui';
import { SIZES } from '@/src/constants/theme';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useLocale } from '@/src/hooks/useLocale';
import { useSmartParse } from '@/src/hooks/useSmartParse';
import { createPasteFormSchema } from '@/src/validation/smartForms';

import { CaptureScreen } from './CaptureScreen';

export function PasteScreen(): ReactNode {
  const { t } = useLocale();
  const parse = useSmartParse('paste');
  const form = useForm({ resolver: zodResolver(createPasteFormSchema(t)), defaultValues: { text: '' } });
  const { isDirty } = form.formState;
  const discardGuard = useDiscardGuard(isDirty && !parse.batchId);

  /** Appends, so that several messages can be copied one after another. */
  async function appendClipboardText(): Promise<void> {
    // If the user denies access, iOS returns an empty string and a browser rejects.
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText.trim() === '') {
      form.setError('text', { message: t('smart.paste.clipboardEmpty') });
      return;
    }
    const text = [form.getValues('text').trim(), clipboardText].filter(Boolean).join('\n\n');
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
  }

  function submitText({ text }: { text: string }): void {
    Keyboard.dismiss();
    parse.submitInput({ text });
  }

  return (
    <CaptureScreen
      parse={parse}
      footer={<Button label={t('smart.paste.submit')} onPress={form.handleSubmit(submitText)} />}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('smart.paste.label')}
        placeholder={t('smart.paste.placeholder')}
        multiline
        autoComplete="off"
        editable={!parse.isPending}
        style={styles.input}
      />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t('smart.paste.fromClipboard')}
        disabled={parse.isPending}
        onPress={appendClipboardText}
      />
      <DiscardChangesSheet guard={discardGuard} />
    </CaptureScreen>
  );
}

const styles = StyleSheet.create({ input: { height: SIZES.textArea, verticalAlign: 'top' } });
