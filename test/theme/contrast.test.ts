import { describe, expect, test } from 'vitest';

import { getTint, SERIES_COLORS, SNACKBAR_COLORS } from '@/src/constants/theme/colors';
import { GOAL_BACKGROUNDS } from '@/src/constants/theme/goalBackgrounds';
import { createTheme, DEFAULT_THEME_ID, THEME_IDS } from '@/src/constants/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const SCHEMES = ['light', 'dark'] as const;
const ACCENT_TOKENS = ['primary', 'positive', 'warning', 'danger'];

function parseChannels(color: string) {
  return color
    .slice(1)
    .match(/../g)
    .map((digits) => parseInt(digits, 16));
}

/** Returns the opaque color of `overlay` (#RRGGBBAA) drawn on `base`. */
function blendColors(overlay: string, base: string) {
  const overlayChannels = parseChannels(overlay);
  const alpha = overlayChannels[3] / 255;
  const channels = parseChannels(base).map((channel, index) =>
    Math.round(overlayChannels[index] * alpha + channel * (1 - alpha))
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the stops and three colors between each pair of adjacent stops. */
function sampleGradient(stops: readonly string[]) {
  const blends = stops
    .slice(1)
    .flatMap((stop, index) => ['40', '80', 'C0'].map((alpha) => blendColors(stop + alpha, stops[index])));
  return [...stops, ...blends];
}

/** The relative luminance of WCAG 2. */
function getLuminance(color: string) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listFailingPairs(foregrounds: string[], backgrounds: string[], minContrast = MIN_TEXT_CONTRAST) {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => getContrast(foreground, background) < minContrast)
      .map((background) => `${foreground} on ${background}: ${getContrast(foreground, background).toFixed(2)}`)
  );
}

test('the contrast check rejects the darkest gray that fails on white', () => {
  expect(listFailingPairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual(['#777777 on #FFFFFF: 4.48']);
});

describe.each(THEME_IDS.flatMap((themeId) => SCHEMES.map((scheme) => [themeId, scheme] as const)))(
  '%s, %s',
  (themeId, scheme) => {
    const { colors, gradient } = createTheme(themeId, scheme);
    const accents = ACCENT_TOKENS.map((token) => colors[token]);
    const listTints = (color) => [colors.page, colors.card].map((surface) => blendColors(getTint(color), surface));

    test('text is legible on the page, a card and an inset', () => {
      expect(
        listFailingPairs([colors.text, colors.muted, ...accents], [colors.page, colors.card, colors.inset])
      ).toEqual([]);
    });

    test('a color is legible on its own tint', () => {
      expect([colors.muted, ...accents].flatMap((color) => listFailingPairs([color], listTints(color)))).toEqual([]);
    });

    test('text is legible on the tint of a notice', () => {
      expect(listFailingPairs([colors.text, colors.muted], accents.flatMap(listTints))).toEqual([]);
    });

    test('text is legible on the tint of a warning notice', () => {
      expect(listFailingPairs([colors.text, colors.muted, colors.warning], listTints(colors.warningFill))).toEqual([]);
    });

    test('text is legible on a fill', () => {
      expect(listFailingPairs([colors.onFill], accents)).toEqual([]);
    });

    test('text is legible on the gradient and on its insets', () => {
      const samples = sampleGradient(gradient);
      const insets = samples.map((sample) => blendColors(colors.gradientInset, sample));
      expect(listFailingPairs([colors.onGradient], [...samples, ...insets])).toEqual([]);
    });

    test('a category icon is distinguishable from its tile', () => {
      const iconColors = Object.values(SERIES_COLORS[scheme]);
      expect(iconColors.flatMap((color) => listFailingPairs([color], listTints(color), MIN_ICON_CONTRAST))).toEqual([]);
    });
  }
);

test('text is legible on the snackbar', () => {
  expect(listFailingPairs([SNACKBAR_COLORS.text, SNACKBAR_COLORS.action], [SNACKBAR_COLORS.background])).toEqual([]);
});

test.each(Object.entries(GOAL_BACKGROUNDS))(
  'text is legible on every part of the goal background %s',
  (_, { sky, layers }) => {
    const textColors = SCHEMES.map((scheme) => createTheme(DEFAULT_THEME_ID, scheme).colors.onGradient);
    expect(listFailingPairs(textColors, [...sampleGradient(sky), ...layers.map(([fill]) => fill)])).toEqual([]);
  }
);
