import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/core/languages';
import { DEFAULT_THEME_ID, type ColorScheme, type ThemeId } from '@/src/constants/theme';
import { DEFAULT_GOAL_BACKGROUND_ID } from '@/src/constants/theme/goalBackgrounds';

import { createPersistOptions } from './persistence';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  colorScheme: ColorScheme | 'system';
  /** Stays selected after VIP ends, but applies only during VIP. */
  themeId: ThemeId;
  /** The initial background of a new goal. */
  goalBackgroundId: string;
  /** Null selects the default ledger. */
  selectedLedgerId: string | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  colorScheme: 'system',
  themeId: DEFAULT_THEME_ID,
  goalBackgroundId: DEFAULT_GOAL_BACKGROUND_ID,
  selectedLedgerId: null,
};

export const usePreferencesStore = create(persist(() => DEFAULT_PREFERENCES, createPersistOptions('preferences')));

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
