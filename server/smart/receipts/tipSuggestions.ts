import type { AmountField } from './amountFields';
import { isPaymentRole, isTotalRole } from './classifyLabel';
import type { ReceiptLine } from './receiptLines';

const TIP_PERCENTAGE = /(?<![\d.,])[1-3]\d(?=(?:[.,]\d+)? ?%)/g;
const NEIGHBOR_LINE_COUNT = 2;

function listPercentages(lines: ReceiptLine[]): string[] {
  return lines.flatMap(({ text }) => text.match(TIP_PERCENTAGE) ?? []);
}

function hasPercentageHeadings(lines: ReceiptLine[], lineIndex: number, columnCount: number): boolean {
  const linesAbove = lines.slice(Math.max(0, lineIndex - NEIGHBOR_LINE_COUNT), lineIndex);
  return columnCount > 1 && linesAbove.some((line) => listPercentages([line]).length === columnCount);
}

/** Removes the table of suggested tips below the total, whose rows or columns each have a different percentage. */
export function removeTipSuggestions(fields: AmountField[], lines: ReceiptLine[]): AmountField[] {
  const firstTotal = fields.find(({ role }) => isTotalRole(role) || isPaymentRole(role) || role === 'amount');
  if (!firstTotal) return fields;

  return fields.filter(({ role, lineIndex, rowAmountsMinor }) => {
    if (lineIndex <= firstTotal.lineIndex || role === 'tax' || role === 'discount') return true;
    const hasPercentage = listPercentages(lines.slice(lineIndex, lineIndex + 1)).length > 0;
    if (!hasPercentage && !hasPercentageHeadings(lines, lineIndex, rowAmountsMinor.length)) return true;
    const neighbors = lines.slice(Math.max(0, lineIndex - NEIGHBOR_LINE_COUNT), lineIndex + NEIGHBOR_LINE_COUNT + 1);
    return new Set(listPercentages(neighbors)).size === 1;
  });
}
