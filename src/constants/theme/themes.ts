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

interface Accent {
  primary: string;
  /** The end color of a bar that starts with `primary`. */
  secondary: string;
  gradient: Gradient;
}

const ACCENTS: Record<ThemeId, Record<ColorScheme, Accent>> = {
  indigo: {
    light: { primary: '#4F46E5', secondary: '#C0267E', gradient: ['#4338CA', '#7434DB', '#C0267E'] },
    dark: { primary: '#A5B0FF', secondary: '#FF8CC6', gradient: ['#2F2A8C', '#52239E', '#8A1C5C'] },
  },
  ocean: {
    light: { primary: '#0A62A8', secondary: '#0A7880', gradient: ['#1646A8', '#0A69A8', '#0A7880'] },
    dark: { primary: '#74C4FF', secondary: '#4FD6C9', gradient: ['#12306F', '#0A4672', '#08535A'] },
  },
  forest: {
    light: { primary: '#136B3F', secondary: '#4F7714', gradient: ['#0A5750', '#16713F', '#4F7714'] },
    dark: { primary: '#7ADBA0', secondary: '#C3E072', gradient: ['#083D39', '#104D2C', '#365210'] },
  },
  sunset: {
    light: { primary: '#AD3A0B', secondary: '#B4520A', gradient: ['#A11D52', '#BF2F2A', '#B4520A'] },
    dark: { primary: '#FFAD80', secondary: '#F7CE6B', gradient: ['#6E1439', '#84211E', '#7D3908'] },
  },
  blossom: {
    light: { primary: '#AE1F69', secondary: '#8629B0', gradient: ['#8629B0', '#B32384', '#C72C55'] },
    dark: { primary: '#FF9FCD', secondary: '#D0A5FF', gradient: ['#5A1C78', '#7A185B', '#8A1F3C'] },
  },
  graphite: {
    light: { primary: '#36415A', secondary: '#566482', gradient: ['#161C2B', '#333E56', '#566482'] },
    dark: { primary: '#C5CEE2', secondary: '#8E9BB8', gradient: ['#1B2233', '#2B354B', '#434F6B'] },
  },
};

export function createTheme(themeId: ThemeId, scheme: ColorScheme): AppTheme {
  const { primary, secondary, gradient } = ACCENTS[themeId][scheme];
  return { scheme, gradient, colors: { ...NEUTRAL_COLORS[scheme], ...SERIES_COLORS[scheme], primary, secondary } };
}
