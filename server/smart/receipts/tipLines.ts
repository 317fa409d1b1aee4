import type { AmountField } from './amountFields';
import { classifyLabel, isPaymentRole, isTotalRole } from './classifyLabel';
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

/** True for a row or column of a table that has a different percentage in each. */
function isInPercentageTable({ lineIndex, rowAmountsMinor }: AmountField, lines: ReceiptLine[]): boolean {
  const hasPercentage = listPercentages(lines.slice(lineIndex, lineIndex + 1)).length > 0;
  if (!hasPercentage && !hasPercentageHeadings(lines, lineIndex, rowAmountsMinor.length)) return false;
  const neighbors = lines.slice(Math.max(0, lineIndex - NEIGHBOR_LINE_COUNT), lineIndex + NEIGHBOR_LINE_COUNT + 1);
  return new Set(listPercentages(neighbors)).size > 1;
}

/** A tip that was paid has its own line, whereas a suggestion reads "Tip 3.60 Total 25.20". */
function isTipWithTotal({ lineIndex }: AmountField, fields: AmountField[]): boolean {
  const [first, second] = fields.filter((field) => field.lineIndex === lineIndex);
  return first?.role === 'surcharge' && second?.role === 'total';
}

/** Removes the suggested tips below the total, and the totals that they would give. */
export function removeTipSuggestions(fields: AmountField[], lines: ReceiptLine[]): AmountField[] {
  const firstTotal = fields.find(({ role }) => isTotalRole(role) || isPaymentRole(role) || role === 'amount');
  if (!firstTotal) return fields;

  return fields.filter((field) => {
    if (field.lineIndex <= firstTotal.lineIndex || field.role === 'tax' || field.role === 'discount') return true;
    return !isInPercentageTable(field, lines) && !isTipWithTotal(field, fields);
  });
}

/** True if the receipt has "Tip" and "Total" lines to fill in by hand, and no amount was read for that total. */
export function hasOpenTipLine(fields: AmountField[], lines: ReceiptLine[]): boolean {
  const lastTotal = fields.findLast(({ role }) => isTotalRole(role) || role === 'amount');
  if (!lastTotal) return false;
  const roles = lines
    .slice(lastTotal.lineIndex + 1)
    .filter(({ text }) => !text.includes('%'))
    .flatMap(({ cells }) => classifyLabel(cells[0]?.text ?? '') ?? []);
  return roles.some((role, index) => role === 'surcharge' && roles[index + 1] === 'total');
}
