import type { TFunction } from 'i18next';
import { z } from 'zod';

import { SMART_LIMITS } from '@/core/api/smart';
import { getInputErrorText } from '@/src/utils/smartErrors';

export function createPasteFormSchema(t: TFunction): z.ZodType<{ text: string }, { text: string }> {
  const text = z
    .string()
    .trim()
    .min(1, t('smart.paste.required'))
    .max(SMART_LIMITS.maxTextLength, getInputErrorText(t, 'text_too_long'));
  return z.object({ text });
}

export function createPasswordFormSchema(t: TFunction): z.ZodType<{ password: string }, { password: string }> {
  return z.object({ password: z.string().min(1, t('smart.password.required')) });
}
