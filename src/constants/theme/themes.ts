import { NEUTRAL_COLORS, SERIES_COLORS, type ColorScheme, type ColorToken, type Gradient } from './colors';

export const THEME_IDS = ['indigo', 'ocean', 'forest', 'sunset', 'blossom', 'graphite'] as const;

export type ThemeId = (typeof THEME_IDS)[number];

/** The only theme of the free plan. */
export const DEFAULT_THEME_ID: ThemeId = 'indigo';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Record<ColorToken, string>;
  gradient: Gradient;
}

const ACCENTS: Record<ThemeId, Record<ColorScheme, { primary: string; gradient: Gradient }>> = {
  indigo: {
    light: { primary: '#4F46E5', gradient: ['#4338CA', '#7434DB', '#C0267E'] },
    dark: { primary: '#A5B0FF', gradient: ['#2F2A8C', '#52239E', '#8A1C5C'] },
  },
  ocean: {
    light: { primary: '#0A62A8', gradient: ['#1646A8', '#0A69A8', '#0A7880'] },
    dark: { primary: '#74C4FF', gradient: ['#12306F', '#0A4672', '#08535A'] },
  },
  forest: {
    light: { primary: '#136B3F', gradient: ['#0A5750', '#16713F', '#4F7714'] },
    dark: { primary: '#7ADBA0', gradient: ['#083D39', '#104D2C', '#365210'] },
  },
  sunset: {
    light: { primary: '#AD3A0B', gradient: ['#A11D52', '#BF2F2A', '#B4520A'] },
    dark: { primary: '#FFAD80', gradient: ['#6E1439', '#84211E', '#7D3908'] },
  },
  blossom: {
    light: { primary: '#AE1F69', gradient: ['#8629B0', '#B32384', '#C72C55'] },
    dark: { primary: '#FF9FCD', gradient: ['#5A1C78', '#7A185B', '#8A1F3C'] },
  },
  graphite: {
    light: { primary: '#36415A', gradient: ['#161C2B', '#333E56', '#566482'] },
    dark: { primary: '#C5CEE2', gradient: ['#1B2233', '#2B354B', '#434F6B'] },
  },
};

export function createTheme(themeId: ThemeId, scheme: ColorScheme): AppTheme {
  const { primary, gradient } = ACCENTS[themeId][scheme];
  return { scheme, gradient, colors: { ...NEUTRAL_COLORS[scheme], ...SERIES_COLORS[scheme], primary } };
}
