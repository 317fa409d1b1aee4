import { createContext } from 'react';

import type { AppLocale } from '@/src/utils/locale';

import { useRequiredContext } from './useRequiredContext';

export const LocaleContext = createContext<AppLocale | null>(null);

export function useLocale(): AppLocale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
