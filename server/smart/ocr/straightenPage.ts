import type { Image } from 'paddleocr';

import type { OcrEngine } from './engine';
import { findTextLayout } from './findTextLayout';
import { getWeightedMedian } from './geometry';
import { rotateImage, scaleImage } from './grayImage';

export interface UprightPage {
  image: Image;
  /** The median height of a line of text in `image`, in pixels. */
  lineHeight: number;
}

/** Rotation blurs small print, so a skew below this many degrees is corrected in the coordinates only. */
const MIN_RESAMPLED_SKEW = 3;

/** Larger print is scaled down, because the recognizer's bilinear sampling would alias it. */
const MAX_LINE_HEIGHT = 64;

/** Rotates `image` until its text is upright. Returns null if it has no legible text. */
export async function straightenPage(engine: OcrEngine, image: Image): Promise<UprightPage | null> {
  const lines = await findTextLayout(engine, image);
  if (lines.length === 0) {
    return null;
  }

  const lineHeight = getWeightedMedian(lines, ({ height }) => height);
  const scale = Math.min(1, MAX_LINE_HEIGHT / lineHeight);
  const textAngle = getWeightedMedian(lines, ({ angle }) => angle);
  const nearestRightAngle = 90 * Math.round(textAngle / 90);
  const pageAngle = Math.abs(textAngle - nearestRightAngle) < MIN_RESAMPLED_SKEW ? nearestRightAngle : textAngle;
  return { image: await rotateImage(await scaleImage(image, scale), -pageAngle), lineHeight: lineHeight * scale };
}
