import { createContext } from 'react';

import type { AppTheme } from '@/src/constants/theme';

import { useRequiredContext } from './useRequiredContext';

export const AppThemeContext = createContext<AppTheme | null>(null);

export function useAppTheme(): AppTheme {
  return useRequiredContext(AppThemeContext, 'AppThemeContext');
}
