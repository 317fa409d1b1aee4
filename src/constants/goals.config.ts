export const GOAL_SIZES = {
  coverHeight: 184,
  /** The usual height of a cover with its status row. The loading state reserves it. */
  cardHeight: 252,
  pageDot: 6,
  activePageDotWidth: 18,
  legendSwatch: 20,
  /** The size of a swatch in the theme and background pickers. */
  optionWidth: 92,
  optionHeight: 60,
  /** The width that a stat tile needs for a value of `LONG_AMOUNT_LENGTH` characters. */
  statTileWidth: 134,
  /** Below this width, a label moves above its figure. */
  figureColumnWidth: 120,
} as const;

/** A formatted amount with more characters than this uses a smaller text style. */
export const LONG_AMOUNT_LENGTH = 11;

/** Limits the text of a calendar cell, whose width is a seventh of the card at every text size. */
export const CALENDAR_MAX_FONT_SCALE = 1.4;

export const CELEBRATION_DURATION_MS = 4000;
