import type { ParseOptions } from '@/core/api/smart';
import { readReceipt } from '@/server/smart/receipts/readReceipt';

export const OPTIONS: ParseOptions = {
  source: 'receipt',
  locale: 'en-US',
  currency: 'USD',
  now: '2027-01-07T15:30:00-05:00',
};

/** Reads `lines` as OCR output with the given `confidence`. A "|" separates columns, and "# " starts large print. */
export function readPrintedLines(lines: string[], options: Partial<ParseOptions> = {}, confidence = 0.98) {
  const boxes = lines.flatMap((line, rowIndex) =>
    line
      .replace(/^# /, '')
      .split('|')
      .map((text, columnIndex) => ({
        text,
        left: columnIndex * 300,
        top: rowIndex * 30,
        width: 200,
        height: line.startsWith('# ') ? 28 : 20,
        confidence,
      }))
  );
  return readReceipt([{ width: 1500, height: lines.length * 30, boxes }], { ...OPTIONS, ...options });
}
