import { useMemo } from 'react';

import type { FormContext } from '@/src/validation/entryForm';

import { useLocale } from './useLocale';
import { useMoneyFormat } from './useMoneyFormat';
import { useServices } from './useServices';

/** The values that form schemas need to parse amounts, check dates and word their messages. */
export function useValidationContext(): FormContext {
  const { t, formatDay } = useLocale();
  const format = useMoneyFormat();
  const { clock } = useServices();
  return useMemo(() => ({ t, format, clock, formatDay }), [t, format, clock, formatDay]);
}
