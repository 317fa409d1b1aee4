import { MAX_AMOUNT_MINOR } from '@/core/money/amount';

import type { AmountField } from './amountFields';
import { isPaymentRole, isTotalRole, type AmountRole } from './classifyLabel';
import { computeExpectedTotal, findEquations, type Equation } from './equations';

export interface ReceiptTotal {
  amountMinor: number;
  isNegative: boolean;
  /** True if a word such as "Total" labels the amount. */
  isLabelled: boolean;
  isGuess: boolean;
}

/** One value that could be the total, with the fields that print it and the arithmetic that yields it. */
interface Candidate {
  amountMinor: number;
  fields: AmountField[];
  equationKinds: Set<Equation['kind']>;
  score: number;
}

const ROLE_SCORES: Partial<Record<AmountRole, number>> = { finalTotal: 5.5, total: 4.5, amount: 2, subtotal: 1.5 };
const PAYMENT_SCORES: Partial<Record<AmountRole, number>> = { payment: 3, tendered: 2 };
const EQUATION_SCORES: Record<Equation['kind'], number> = { change: 4, adjustment: 2, sum: 2, taxRow: 1.5 };
const EXPECTED_TOTAL_SCORE = 2;
const REPETITION_SCORE = 0.5;
const MAX_REPETITION_COUNT = 3;

/** Scales the score of a value that is an operand of another candidate, such as a total before the tip. */
const OPERAND_FACTOR = 0.3;

/** The lead over the second candidate below which the choice is a guess. */
const MIN_SCORE_MARGIN = 1.5;

/** The OCR confidence that a total needs when nothing else on the receipt confirms it. */
const MIN_UNCONFIRMED_CONFIDENCE = 0.95;

function getHighestScore(fields: AmountField[], scores: Partial<Record<AmountRole, number>>): number {
  return Math.max(0, ...fields.map(({ role, confidence }) => ((role && scores[role]) ?? 0) * Math.sqrt(confidence)));
}

function createCandidate(amountMinor: number, allFields: AmountField[], equations: Equation[]): Candidate {
  const fields = allFields.filter((field) => field.amountMinor === amountMinor);
  const equationKinds = new Set(
    equations.filter(({ resultMinor }) => resultMinor === amountMinor).map(({ kind }) => kind)
  );
  const printCount = allFields.filter(({ rowAmountsMinor }) => rowAmountsMinor.includes(amountMinor)).length;
  const score =
    getHighestScore(fields, ROLE_SCORES) +
    getHighestScore(fields, PAYMENT_SCORES) +
    [...equationKinds].reduce((sum, kind) => sum + EQUATION_SCORES[kind], 0) +
    REPETITION_SCORE * Math.min(printCount, MAX_REPETITION_COUNT);
  return { amountMinor, fields, equationKinds, score };
}

/** Returns the candidates by descending score, and by descending amount within one score. */
function rankCandidates(fields: AmountField[], expectedMinor: number | null): Candidate[] {
  const equations = findEquations(fields);
  const printedAmounts = new Set(fields.flatMap(({ rowAmountsMinor }) => rowAmountsMinor));
  const changeResults = equations.filter(({ kind }) => kind === 'change').map(({ resultMinor }) => resultMinor);
  const operands = new Set(
    equations
      .filter(({ kind, resultMinor }) => kind === 'taxRow' || printedAmounts.has(resultMinor))
      .flatMap(({ operandsMinor, resultMinor }) => operandsMinor.filter((operand) => operand !== resultMinor))
  );

  return [...new Set([...printedAmounts, ...changeResults, expectedMinor ?? 0])]
    .filter((amountMinor) => amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR)
    .map((amountMinor) => {
      const candidate = createCandidate(amountMinor, fields, equations);
      const score = candidate.score + (amountMinor === expectedMinor ? EXPECTED_TOTAL_SCORE : 0);
      const isOnlySubtotal = expectedMinor !== null && candidate.fields.at(-1)?.role === 'subtotal';
      return { ...candidate, score: operands.has(amountMinor) || isOnlySubtotal ? score * OPERAND_FACTOR : score };
    })
    .sort((first, second) => second.score - first.score || second.amountMinor - first.amountMinor);
}

function isConfirmed(candidate: Candidate, allFields: AmountField[], expectedMinor: number | null): boolean {
  const { amountMinor, fields, equationKinds } = candidate;
  const labelledFields = fields.filter(({ role }) => isTotalRole(role) || isPaymentRole(role) || role === 'amount');
  if (labelledFields.length === 0) return fields.length > 0 && equationKinds.has('change');
  if (equationKinds.size > 0) return true;

  const confidentFields = labelledFields.filter(({ confidence }) => confidence >= MIN_UNCONFIRMED_CONFIDENCE);
  if (expectedMinor !== null && expectedMinor !== amountMinor) return confidentFields.length > 1;
  const isLargest = allFields.every(
    (field) => field.amountMinor <= amountMinor || ['tendered', 'change', 'unrelated'].includes(field.role ?? '')
  );
  const hasConfidentLabel = confidentFields.some(({ role }) => role !== 'tendered');
  return labelledFields.length > 1 || (isLargest && (fields.length > 1 || hasConfidentLabel));
}

/** Selects the amount that was paid, from the labels and the receipt's own arithmetic. */
export function findTotal(fields: AmountField[]): ReceiptTotal | null {
  const expectedMinor = computeExpectedTotal(fields);
  const [best, second] = rankCandidates(
    fields.filter(({ role }) => role !== 'unrelated'),
    expectedMinor
  );
  if (!best) return null;

  const totalFields = best.fields.filter(({ role }) => isTotalRole(role));
  const hasClearLead = best.score - (second?.score ?? 0) >= MIN_SCORE_MARGIN;
  return {
    amountMinor: best.amountMinor,
    isNegative: totalFields.some(({ isNegative }) => isNegative),
    isLabelled: totalFields.length > 0,
    isGuess: !hasClearLead || !isConfirmed(best, fields, expectedMinor),
  };
}
