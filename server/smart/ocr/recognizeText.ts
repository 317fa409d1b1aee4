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

/** A confidence of 1 is reserved for a PDF's text layer. */
const MAX_CONFIDENCE = 0.999;

function toTextBox(line: LineRegion & RecognizedLine): TextBox {
  const { text, hasUnreadSymbol, center, width, height } = line;
  // One wrong digit changes an amount or a date, and the mean of a long line would hide it.
  const confidence = Math.min(line.confidence, line.digitConfidence, MAX_CONFIDENCE);
  return { text, confidence, hasUnreadSymbol, left: center.x - width / 2, top: center.y - height / 2, width, height };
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
