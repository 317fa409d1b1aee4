export type ColorScheme = 'light' | 'dark';

export type Gradient = readonly [string, string, ...string[]];

const LIGHT_NEUTRALS = {
  page: '#F6F7FB',
  card: '#FFFFFF',
  /** Inputs, bar tracks and other recessed areas. */
  inset: '#EDEFF6',
  divider: '#E2E5EF',
  /** The outline of a control; 3:1 against a card. */
  outline: '#858DA3',
  text: '#151A2D',
  muted: '#5A6279',
  /** Text on a fill of the primary color or a status color. */
  onFill: '#FFFFFF',
  onGradient: '#FFFFFF',
  positive: '#0B7043',
  warning: '#8F5200',
  danger: '#BE2333',
  /** Status colors for bars and icons. They need only 3:1, so they are more saturated than those for text. */
  warningFill: '#CE8200',
  dangerFill: '#DC2F3F',
  scrim: '#0B0E1799',
  /** A fill on top of a gradient. It is dark, so that it raises the contrast of white text. */
  gradientInset: '#0B0E1733',
  /** The track of a bar on a goal background. */
  coverTrack: '#FFFFFF33',
};

const DARK_NEUTRALS: typeof LIGHT_NEUTRALS = {
  page: '#0B0E17',
  card: '#1A2030',
  inset: '#272E42',
  divider: '#2C3449',
  outline: '#6D7791',
  text: '#F1F3F9',
  muted: '#A3ACC2',
  onFill: '#0B0E17',
  onGradient: '#FFFFFF',
  positive: '#56D99B',
  warning: '#F7BE55',
  danger: '#FF949B',
  warningFill: '#F7B23B',
  dangerFill: '#FF6670',
  scrim: '#000000B3',
  gradientInset: '#0B0E1747',
  coverTrack: '#FFFFFF33',
};

export const NEUTRAL_COLORS = { light: LIGHT_NEUTRALS, dark: DARK_NEUTRALS };

/** The same in both schemes, because the native snackbar is drawn outside the React tree. */
export const SNACKBAR_COLORS = { background: '#303850', text: '#FFFFFF', action: '#C3CAFF' };

/** Category icons and chart segments. */
export const SERIES_COLORS = {
  light: {
    orange: '#C2500A',
    blue: '#1D6FD8',
    pink: '#C92A7F',
    teal: '#0B7F78',
    gold: '#96700A',
    red: '#CF3333',
    violet: '#7C3AED',
    cyan: '#0A7EA4',
    green: '#3B8419',
    slate: '#626C85',
  },
  dark: {
    orange: '#FFA266',
    blue: '#74B2FF',
    pink: '#FF8CC6',
    teal: '#4FD6C9',
    gold: '#EBC853',
    red: '#FF8A85',
    violet: '#BB9BFF',
    cyan: '#5ED0F5',
    green: '#95D96B',
    slate: '#A3ACC2',
  },
};

export type SeriesColor = keyof typeof SERIES_COLORS.light;

export type ColorToken = keyof typeof LIGHT_NEUTRALS | SeriesColor | 'primary' | 'secondary';

/** Returns a six-digit hexadecimal `color` at 12% opacity. */
export function getTint(color: string): string {
  return `${color}1F`;
}
