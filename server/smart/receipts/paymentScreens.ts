import { createKeywordMatcher } from '../common/text';
import { CONFIRMATION_KEYWORDS } from '../vocabulary/receiptDetails';

import type { AmountField } from './amountFields';
import type { ReceiptLine } from './receiptLines';

/** In multiples of the median line's height. */
const MIN_HEADLINE_HEIGHT = 1.25;

const hasConfirmationKeyword = createKeywordMatcher(CONFIRMATION_KEYWORDS);

function getHeight({ cells }: ReceiptLine): number {
  return Math.max(...cells.map(({ height }) => height));
}

/** A payment app shows the amount paid without a label, alone on its line and in large print. */
export function labelHeadlineAmount(fields: AmountField[], lines: ReceiptLine[]): AmountField[] {
  if (!lines.some(({ text }) => hasConfirmationKeyword(text))) return fields;
  const medianHeight = lines.map(getHeight).sort((a, b) => a - b)[Math.floor(lines.length / 2)] ?? 0;
  const headline = fields.find(({ role, lineIndex }) => {
    const line = lines[lineIndex];
    return (
      role === null && line && !/\p{L}{4}/u.test(line.text) && getHeight(line) >= MIN_HEADLINE_HEIGHT * medianHeight
    );
  });
  return fields.map((field) => (field === headline ? { ...field, role: 'payment' } : field));
}
