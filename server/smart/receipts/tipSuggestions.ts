import type { AmountField } from './amountFields';
import { isPaymentRole, isTotalRole } from './classifyLabel';
import type { ReceiptLine } from './receiptLines';

const TIP_PERCENTAGE = /(?<![\d.,])[1-3]\d(?=(?:[.,]\d+)? ?%)/g;
const NEIGHBOR_LINE_COUNT = 2;

function listPercentages(lines: ReceiptLine[]): string[] {
  return lines.flatMap(({ text }) => text.match(TIP_PERCENTAGE) ?? []);
}

/** Removes the table of suggested tips: adjacent lines below the total, each with a different percentage. */
export function removeTipSuggestions(fields: AmountField[], lines: ReceiptLine[]): AmountField[] {
  const firstTotal = fields.find(({ role }) => isTotalRole(role) || isPaymentRole(role) || role === 'amount');
  if (!firstTotal) return fields;

  return fields.filter(({ role, lineIndex }) => {
    if (lineIndex <= firstTotal.lineIndex || role === 'tax' || role === 'discount') return true;
    if (listPercentages(lines.slice(lineIndex, lineIndex + 1)).length === 0) return true;
    const neighbors = lines.slice(Math.max(0, lineIndex - NEIGHBOR_LINE_COUNT), lineIndex + NEIGHBOR_LINE_COUNT + 1);
    return new Set(listPercentages(neighbors)).size === 1;
  });
}
