import type { AmountField } from './amountFields';
import { isPaymentRole, isTotalRole } from './classifyLabel';
import { computeExpectedTotal } from './equations';
import { rankCandidates, type Candidate } from './rankCandidates';
import { isFromOcr } from './receiptLines';

export interface ReceiptTotal {
  amountMinor: number;
  isNegative: boolean;
  /** A payment app shows money received with a plus sign. */
  hasPlusSign: boolean;
  /** True if a word such as "Total" labels the amount. */
  isLabelled: boolean;
  isGuess: boolean;
}

/** The lead over the second candidate below which the choice is a guess. */
const MIN_SCORE_MARGIN = 1.5;

/** The OCR confidence that a total needs when nothing else on the receipt confirms it. */
const MIN_UNCONFIRMED_CONFIDENCE = 0.95;

/** A currency symbol that OCR takes for a digit scores below this, and can be misread wherever the total is printed. */
const MIN_REPEATED_CONFIDENCE = 0.85;

/** OCR reads "$16.56" as "516.56" and "₹319.00" as "3319.00". The arithmetic shows that the first digit is surplus. */
function removeMisreadSymbol(field: AmountField, expectedMinor: number | null): AmountField {
  const isMisread =
    expectedMinor !== null && isFromOcr(field) && String(field.amountMinor).slice(1) === String(expectedMinor);
  return isMisread ? { ...field, amountMinor: expectedMinor, rowAmountsMinor: [expectedMinor] } : field;
}

function isConfirmed(candidate: Candidate, allFields: AmountField[], expectedMinor: number | null): boolean {
  const { amountMinor, fields, equations } = candidate;
  const labelledFields = fields.filter(({ role }) => isTotalRole(role) || isPaymentRole(role) || role === 'amount');
  if (labelledFields.length === 0) return fields.length > 0 && equations.some(({ kind }) => kind === 'change');
  if (equations.length > 0) return true;
  if (fields.every(({ confidence }) => confidence < MIN_REPEATED_CONFIDENCE)) return false;

  const confidentFields = labelledFields.filter(({ confidence }) => confidence >= MIN_UNCONFIRMED_CONFIDENCE);
  if (expectedMinor !== null && expectedMinor !== amountMinor) return confidentFields.length > 1;
  const hasChange = allFields.some((field) => field.role === 'change' && field.amountMinor > 0);
  const isLargest = allFields.every(
    (field) =>
      field.amountMinor <= amountMinor ||
      field.role === 'tendered' ||
      field.role === 'change' ||
      (hasChange && field.role === 'payment')
  );
  const hasConfidentLabel = confidentFields.some(({ role }) => role !== 'tendered');
  return labelledFields.length > 1 || (isLargest && (fields.length > 1 || hasConfidentLabel));
}

/** Selects the amount that was paid, from the labels and the receipt's own arithmetic. */
export function findTotal(allFields: AmountField[]): ReceiptTotal | null {
  const expectedMinor = computeExpectedTotal(allFields);
  const fields = allFields
    .filter(({ role }) => role !== 'unrelated')
    .map((field) => removeMisreadSymbol(field, expectedMinor));
  const [best, second] = rankCandidates(fields, expectedMinor);
  if (!best) return null;

  const totalFields = best.fields.filter(({ role }) => isTotalRole(role));
  const hasClearLead = best.score - (second?.score ?? 0) >= MIN_SCORE_MARGIN;
  return {
    amountMinor: best.amountMinor,
    isNegative: totalFields.some(({ sign }) => sign === '-'),
    hasPlusSign: best.fields.some(({ sign }) => sign === '+'),
    isLabelled: totalFields.length > 0,
    isGuess: !hasClearLead || !isConfirmed(best, fields, expectedMinor),
  };
}
