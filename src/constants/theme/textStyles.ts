import type { TextStyle } from 'react-native';

export const TEXT_STYLES = {
  title: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextStyleToken = keyof typeof TEXT_STYLES;

/** Text scales to 200% with the system setting. Text that is already large scales less, as system titles do. */
export const MAX_FONT_SCALES: Record<TextStyleToken, number> = {
  title: 1.3,
  headline: 1.5,
  section: 1.8,
  label: 2,
  body: 2,
  caption: 2,
};

/** The largest amount stays on one line of a row, in the bold label style, on a screen 320 wide. */
export const MAX_AMOUNT_FONT_SCALE = 1.75;
