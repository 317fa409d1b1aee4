import { MAX_AMOUNT_MINOR } from '@/core/money/amount';

import type { AmountField } from './amountFields';
import { isPaymentRole, isTotalRole, type AmountRole } from './classifyLabel';
import { findEquations, type Equation } from './equations';

/** One value that could be the total, with the fields that print it and the arithmetic that yields it. */
export interface Candidate {
  amountMinor: number;
  fields: AmountField[];
  equations: Equation[];
  score: number;
}

const ROLE_SCORES: Partial<Record<AmountRole, number>> = { finalTotal: 5.5, total: 4.5, amount: 2, subtotal: 1.5 };
const PAYMENT_SCORES: Partial<Record<AmountRole, number>> = { payment: 3, tendered: 2 };
const EQUATION_SCORES: Record<Equation['kind'], number> = { change: 4, adjustment: 2, sum: 2, taxRow: 1.5 };
const EXPECTED_TOTAL_SCORE = 2;
const REPETITION_SCORE = 0.5;
const MAX_REPETITION_COUNT = 3;

/** Scales the score of a value that another candidate supersedes, such as a total before the tip. */
const SUPERSEDED_FACTOR = 0.3;
const MIN_RIVAL_SCORE_RATIO = 0.45;
const CASH_ROUNDING_STEP = 5;
const MAX_SURCHARGE_RATIO = 1.35;
const MIN_PARTIAL_TOTAL_RATIO = 5;

function getHighestScore(fields: AmountField[], scores: Partial<Record<AmountRole, number>>): number {
  return Math.max(0, ...fields.map(({ role, confidence }) => ((role && scores[role]) ?? 0) * Math.sqrt(confidence)));
}

function createCandidate(
  amountMinor: number,
  allFields: AmountField[],
  allEquations: Equation[],
  expectedMinor: number | null
): Candidate {
  const fields = allFields.filter((field) => field.amountMinor === amountMinor);
  const equations = allEquations.filter(({ resultMinor }) => resultMinor === amountMinor);
  const printCount = allFields.filter(({ rowAmountsMinor }) => rowAmountsMinor.includes(amountMinor)).length;
  const score =
    getHighestScore(fields, ROLE_SCORES) +
    getHighestScore(fields, PAYMENT_SCORES) +
    [...new Set(equations.map(({ kind }) => kind))].reduce((sum, kind) => sum + EQUATION_SCORES[kind], 0) +
    (amountMinor === expectedMinor ? EXPECTED_TOTAL_SCORE : 0) +
    REPETITION_SCORE * Math.min(printCount, MAX_REPETITION_COUNT);
  return { amountMinor, fields, equations, score };
}

function findLastTotalField({ fields }: Candidate): AmountField | undefined {
  return fields.findLast(({ role }) => isTotalRole(role));
}

function isPaid({ fields, equations }: Candidate): boolean {
  return fields.some(({ role }) => isPaymentRole(role)) || equations.some(({ kind }) => kind === 'change');
}

/** True if `rival` was paid and is `candidate` rounded to the smallest coin. */
function isUnroundedTotal(candidate: Candidate, rival: Candidate): boolean {
  const roundedMinor = CASH_ROUNDING_STEP * Math.round(candidate.amountMinor / CASH_ROUNDING_STEP);
  return rival.amountMinor === roundedMinor && isPaid(rival) && !isPaid(candidate);
}

/** True if `rival` is a slightly larger total further down, as when the tax or tip between the two is illegible. */
function isRunningTotal(candidate: Candidate, rival: Candidate): boolean {
  const [field, rivalField] = [findLastTotalField(candidate), findLastTotalField(rival)];
  if (!field || !rivalField || rivalField.lineIndex < field.lineIndex) return false;
  const ratio = rival.amountMinor / candidate.amountMinor;
  return !isPaid(candidate) && ratio > 1 && ratio <= MAX_SURCHARGE_RATIO;
}

/** True if `rival` is a repeated total many times as large, as when `candidate` totals the tax or the savings. */
function isPartialTotal(candidate: Candidate, rival: Candidate): boolean {
  const isRivalTotal = rival.fields.some(({ role }) => isTotalRole(role) || role === 'subtotal' || role === 'payment');
  const isMuchSmaller = rival.amountMinor > MIN_PARTIAL_TOTAL_RATIO * candidate.amountMinor;
  return isRivalTotal && isMuchSmaller && rival.fields.length > 1 && candidate.equations.length === 0;
}

function isSuperseded(candidate: Candidate, rival: Candidate): boolean {
  if (rival === candidate || rival.score < MIN_RIVAL_SCORE_RATIO * candidate.score) return false;
  const isOperand = rival.equations.some(({ operandsMinor }) => operandsMinor.includes(candidate.amountMinor));
  return (
    isOperand ||
    isUnroundedTotal(candidate, rival) ||
    isRunningTotal(candidate, rival) ||
    isPartialTotal(candidate, rival)
  );
}

function isOnlySubtotal({ fields }: Candidate): boolean {
  const roles = fields.flatMap(({ role }) => role ?? []);
  return roles.length > 0 && roles.every((role) => role === 'subtotal');
}

/** Returns the candidates by descending score, and by descending amount within one score. */
export function rankCandidates(fields: AmountField[], expectedMinor: number | null): Candidate[] {
  const equations = findEquations(fields);
  const printedAmounts = fields.flatMap(({ rowAmountsMinor }) => rowAmountsMinor);
  const changeResults = equations.filter(({ kind }) => kind === 'change').map(({ resultMinor }) => resultMinor);
  const candidates = [...new Set([...printedAmounts, ...changeResults, expectedMinor ?? 0])]
    .filter((amountMinor) => amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR)
    .map((amountMinor) => createCandidate(amountMinor, fields, equations, expectedMinor));

  return candidates
    .map((candidate) => {
      const hasAdjustments = expectedMinor !== null && expectedMinor !== candidate.amountMinor;
      const isDemoted =
        (hasAdjustments && isOnlySubtotal(candidate)) || candidates.some((rival) => isSuperseded(candidate, rival));
      return isDemoted ? { ...candidate, score: candidate.score * SUPERSEDED_FACTOR } : candidate;
    })
    .sort((first, second) => second.score - first.score || second.amountMinor - first.amountMinor);
}
