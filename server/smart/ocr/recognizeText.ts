import type { TextBox, TextPage } from '../documents/positionedText';

import type { RecognizedLine } from './decodeCtc';
import { deskewRegions } from './deskewRegions';
import { detectLines } from './detectLines';
import { loadOcrEngine } from './engine';
import type { LineRegion } from './geometry';
import { decodeImage } from './grayImage';
import { recognizeLine } from './recognizeLine';
import { straightenPage } from './straightenPage';

/** The line height, in pixels, to which the detector's input is scaled. */
const DETECTION_LINE_HEIGHT = 30;

/** Bounds the detector's time and memory on a dense page. */
const MAX_DETECTION_PIXEL_COUNT = 2_500_000;

/** Below this confidence, a region is usually a logo, a barcode or texture. */
const MIN_CONFIDENCE = 0.5;

function toTextBox({ text, confidence, center, width, height }: LineRegion & RecognizedLine): TextBox {
  return { text, confidence, left: center.x - width / 2, top: center.y - height / 2, width, height };
}

/** Recognizes the text of an encoded image in any orientation. Throws InputError if `image` cannot be decoded. */
export async function recognizeText(image: Uint8Array): Promise<TextPage> {
  const decoded = await decodeImage(image);
  const engine = await loadOcrEngine();
  const page = await straightenPage(engine, decoded);
  if (!page) {
    return { width: decoded.width, height: decoded.height, boxes: [] };
  }

  const { width, height } = page.image;
  const pixelCount = width * height * (DETECTION_LINE_HEIGHT / page.lineHeight) ** 2;
  const lines: (LineRegion & RecognizedLine)[] = [];
  for (const region of await detectLines(engine, page.image, Math.min(pixelCount, MAX_DETECTION_PIXEL_COUNT))) {
    const line = await recognizeLine(engine, page.image, region);
    if (line.confidence >= MIN_CONFIDENCE) {
      lines.push({ ...region, ...line });
    }
  }
  return { width, height, boxes: deskewRegions(lines).map(toTextBox) };
}
