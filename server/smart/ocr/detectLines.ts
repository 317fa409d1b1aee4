import type { Image } from 'paddleocr';

import type { OcrEngine } from './engine';
import { toLineRegion, type LineRegion, type Point } from './geometry';
import { resizeToRgb } from './grayImage';

/** Both sides of the detector's input must be multiples of this length. */
const DETECTOR_STRIDE = 32;

/** Bounds the input for an extreme aspect ratio, whose short side is rounded up to the stride. */
const MAX_SIDE_LENGTH = 8192;

function toInputLength(length: number): number {
  return Math.min(MAX_SIDE_LENGTH, Math.max(1, Math.round(length / DETECTOR_STRIDE)) * DETECTOR_STRIDE);
}

/** Detects lines on a copy of `image` scaled to about `pixelCount` pixels, and returns them in `image`'s coordinates. */
export async function detectLines(engine: OcrEngine, image: Image, pixelCount: number): Promise<LineRegion[]> {
  const scale = Math.sqrt(pixelCount / (image.width * image.height));
  const input = await resizeToRgb(image, toInputLength(image.width * scale), toInputLength(image.height * scale));
  const toImagePoint = ({ x, y }: Point): Point => ({
    x: (x * image.width) / input.width,
    y: (y * image.height) / input.height,
  });

  const boxes = await engine.detector.run(input);
  return boxes
    .map(({ points }) => points)
    .filter((points) => points !== undefined)
    .map(([topLeft, topRight, bottomRight, bottomLeft]) =>
      toLineRegion([toImagePoint(topLeft), toImagePoint(topRight), toImagePoint(bottomRight), toImagePoint(bottomLeft)])
    );
}
