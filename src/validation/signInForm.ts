import type { TFunction } from 'i18next';
import { z } from 'zod';

import { emailSchema } from '@/core/api/auth';

export interface SignInFormValues {
  email: string;
}

/** NFKC converts the full-width characters that Japanese and Chinese keyboards can produce. */
export function createSignInFormSchema(t: TFunction): z.ZodType<SignInFormValues, SignInFormValues> {
  return z.object({
    email: z
      .string()
      .normalize('NFKC')
      .refine((text) => emailSchema.safeParse(text).success, t('signIn.errors.invalidEmail'))
      .pipe(emailSchema),
  });
}
