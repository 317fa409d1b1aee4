import type { ParseOptions, ParseResult } from '@/core/api/smart';

import type { TextRecognizer } from '../documents/positionedText';
import { readDocumentPages } from '../documents/readDocumentPages';

import { readReceipt } from './readReceipt';

/** Parses a photo or a PDF of one receipt or invoice. */
export async function parseReceipt(
  file: Uint8Array,
  options: ParseOptions,
  recognizeText: TextRecognizer
): Promise<ParseResult> {
  const pages = await readDocumentPages(file, options, recognizeText);
  return { drafts: [readReceipt(pages, options)], skipped: [] };
}

/** Parses a receipt in plain text, laid out as a page on which each character is one unit wide and high. */
export function parseReceiptText(text: string, options: ParseOptions): ParseResult {
  const boxes = text
    .split('\n')
    .map((line, top) => ({ text: line, left: 0, top, width: line.length, height: 1, confidence: 1 }));
  const width = boxes.reduce((maxWidth, box) => Math.max(maxWidth, box.width), 0);
  return { drafts: [readReceipt([{ width, height: boxes.length, boxes }], options)], skipped: [] };
}
