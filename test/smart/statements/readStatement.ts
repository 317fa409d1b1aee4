import type { ParseOptions, ParseResult } from '@/core/api/smart';
import type { TextPage } from '@/server/smart/documents/positionedText';
import { parseStatement } from '@/server/smart/statements/parseStatement';

import { createPdf, drawText } from '../common/createPdf';

const OPTIONS: ParseOptions = {
  source: 'statement',
  locale: 'en-US',
  currency: 'USD',
  now: '2027-01-07T15:00:00+00:00',
};

const CHARACTER_WIDTH = 7;
const LINE_HEIGHT = 13;
const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

export function readFile(file: Uint8Array, options: Partial<ParseOptions> = {}) {
  return parseStatement(file, { ...OPTIONS, ...options }, async () => ({ width: 1, height: 1, boxes: [] }));
}

export function readCsv(lines: string[], options: Partial<ParseOptions> = {}) {
  return readFile(Buffer.from(lines.join('\n')), options);
}

/** Lays `lines` out on a character grid. Two or more spaces separate text boxes. */
function layOutPage(lines: string[], confidence: number): TextPage {
  const boxes = lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      left: (index + 2) * CHARACTER_WIDTH,
      top: (lineIndex + 2) * LINE_HEIGHT,
      width: text.length * CHARACTER_WIDTH,
      height: 10,
      confidence,
    }))
  );
  return { width: (Math.max(0, ...lines.map(({ length }) => length)) + 4) * CHARACTER_WIDTH, height: 800, boxes };
}

export function readPdf(pages: string[][], options: Partial<ParseOptions> = {}) {
  const streams = pages.map((lines) =>
    layOutPage(lines, 1)
      .boxes.map(({ text, left, top }) => drawText(text, left, top))
      .join('')
  );
  return readFile(createPdf(streams), options);
}

/** Reads an image for which OCR returns `lines`. */
export function readRecognizedImage(lines: string[], confidence = 0.99) {
  return parseStatement(JPEG_SIGNATURE, OPTIONS, async () => layOutPage(lines, confidence));
}

/** Formats each draft as its day, its signed amount in minor units and its warnings: "2026-03-14 -450 type". */
export function summarizeDrafts({ drafts }: ParseResult) {
  return drafts.map(({ occurredAt, type, amountMinor, warnings }) =>
    [occurredAt.slice(0, 10), `${type === 'income' ? '+' : '-'}${amountMinor}`, ...warnings].join(' ')
  );
}
