export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADII = { control: 8, card: 12, hero: 16, pill: 999 } as const;

export const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 32, xxl: 44 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 48,
  iconTile: 40,
  largeIconTile: 64,
  thumbnail: 96,
  /** The width below which two fields in a row are stacked. */
  minFieldWidth: 150,
  /** The screen width, divided by the font scale, below which a row's text moves under its icon. */
  minRowWidth: 220,
  floatingButton: 60,
  recordButton: 88,
  textArea: 200,
  progressBar: 10,
  heroOverlap: 32,
  tabBar: 60,
  /** Places the snackbar above the tab bar and the floating button. */
  snackbarOffset: 148,
  maxContentWidth: 480,
} as const;

export const SHADOWS = {
  card: '0 1px 3px rgba(16, 20, 40, 0.07)',
  raised: '0 8px 24px rgba(16, 20, 40, 0.2)',
} as const;

export const OPACITIES = { pressed: 0.65, disabled: 0.45 } as const;

export const MOTION_DURATION_MS = 200;

export type SpaceToken = keyof typeof SPACE;
export type RadiusToken = keyof typeof RADII;
export type IconSizeToken = keyof typeof ICON_SIZES;
