import type { TFunction } from 'i18next';

import { TEXT_STYLES } from '@/src/constants/theme';

import type { AppLocale } from './locale';

const MAX_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

const THOUSAND_BASED_UNITS = { large: 1e9, medium: 1e6, small: 1e3 };
const TEN_THOUSAND_BASED_UNITS = { large: 1e12, medium: 1e8, small: 1e4 };
const UNIT_NAMES_DESCENDING = ['large', 'medium', 'small'] as const;

const FULL_WIDTH_CHARACTER = /[\u3000-\u9fff]/g;
const AVERAGE_CHARACTER_WIDTH_EM = 0.62;

/** Returns evenly spaced round integers from 0 to at least `maxValue`. */
export function listAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const sectionCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: sectionCount + 1 }, (_, index) => index * step);
}

/** Formats 1500 as "1.5K". Hermes on iOS lacks the compact notation of Intl.NumberFormat. */
export function formatAxisTick(
  value: number,
  { language, formatNumber }: Pick<AppLocale, 'language' | 'formatNumber'>,
  t: TFunction
): string {
  const units = language === 'ja' || language === 'zh' ? TEN_THOUSAND_BASED_UNITS : THOUSAND_BASED_UNITS;
  const unitName = UNIT_NAMES_DESCENDING.find((name) => value >= units[name]);
  if (!unitName) return formatNumber(value);
  return t(`reports.axisUnits.${unitName}`, { value: formatNumber(value / units[unitName]) });
}

/** Estimates the width of the widest label in the caption style, because a chart needs it before layout. */
export function estimateLabelWidth(labels: readonly string[]): number {
  const widthsEm = labels.map((label) => {
    const fullWidthCount = label.match(FULL_WIDTH_CHARACTER)?.length ?? 0;
    return fullWidthCount + (label.length - fullWidthCount) * AVERAGE_CHARACTER_WIDTH_EM;
  });
  return Math.ceil(Math.max(0, ...widthsEm) * TEXT_STYLES.caption.fontSize);
}
