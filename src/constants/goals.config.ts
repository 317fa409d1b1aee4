export const GOAL_SIZES = {
  coverHeight: 168,
  /** The usual height of a cover with its status row. The loading state reserves it. */
  cardHeight: 236,
  pageDot: 6,
  activePageDotWidth: 18,
  legendSwatch: 20,
  swatchHeight: 60,
  /** Below this width, a label moves above its figure. */
  minFigureLabelWidth: 120,
} as const;

/** A formatted amount with more characters than this uses a smaller text style. */
export const LONG_AMOUNT_LENGTH = 11;

/** Limits the text of a calendar cell, whose width is a seventh of the card at every text size. */
export const CALENDAR_MAX_FONT_SCALE = 1.4;

export const CELEBRATION_DURATION_MS = 4000;
