import type { AmountField } from './amountFields';
import { isPaymentRole, isTotalRole } from './classifyLabel';

/** Arithmetic on a receipt's amounts that yields `resultMinor`. */
export interface Equation {
  kind: 'sum' | 'adjustment' | 'change' | 'taxRow';
  resultMinor: number;
  /** The amounts that the equation shows are not the total, such as a subtotal or the cash tendered. */
  operandsMinor: number[];
}

const MAX_ITEM_COUNT = 200;
const MAX_ADJUSTMENT_COUNT = 6;

function isSummary({ role }: AmountField): boolean {
  return isTotalRole(role) || role === 'subtotal' || role === 'amount';
}

function canBeResult(field: AmountField, nextField: AmountField | undefined): boolean {
  if (isPaymentRole(field.role) && nextField?.role === 'change' && nextField.amountMinor > 0) return false;
  return field.amountMinor > 0 && (field.role === null || isSummary(field) || isPaymentRole(field.role));
}

/** Returns what `field` can add to a running total. OCR often misses the sign of a rounding. */
function listSignedAmounts({ role, amountMinor, sign }: AmountField): number[] {
  if (role === 'rounding') return [amountMinor, -amountMinor];
  if (role === 'change' || role === 'unrelated' || isPaymentRole(role)) return [];
  return [sign === '-' || role === 'discount' ? -amountMinor : amountMinor];
}

/** Matches two or more consecutive amounts that add up to `result`, directly above it. */
function matchSum(result: AmountField, preceding: AmountField[]): Equation[] {
  const operandsMinor: number[] = [];
  let sumMinor = 0;
  for (const field of preceding.toReversed()) {
    const [signedAmount = 0] = listSignedAmounts(field);
    if (signedAmount === 0) continue;
    sumMinor += signedAmount;
    operandsMinor.push(field.amountMinor);
    if (sumMinor === result.amountMinor && operandsMinor.length > 1) {
      return [{ kind: 'sum', resultMinor: sumMinor, operandsMinor: operandsMinor.filter((value) => value < sumMinor) }];
    }
  }
  return [];
}

/** Matches a subtotal that some of the taxes, fees, discounts and roundings below it turn into `result`. */
function matchAdjustments(result: AmountField, preceding: AmountField[]): Equation[] {
  const nearbyFields = preceding.slice(-MAX_ADJUSTMENT_COUNT - 1);
  return nearbyFields.flatMap((base, index): Equation[] => {
    if (!isSummary(base) || base.amountMinor === result.amountMinor || base.amountMinor === 0) return [];
    // A total minus its tax is the net amount, which is not a later total.
    if (result.amountMinor < base.amountMinor && (result.role === null || result.role === 'subtotal')) return [];

    let sums = [base.amountMinor];
    for (const field of nearbyFields.slice(index + 1).filter((adjustment) => !isSummary(adjustment))) {
      sums = sums.flatMap((sum) => [sum, ...listSignedAmounts(field).map((amount) => sum + amount)]);
    }
    if (!sums.includes(result.amountMinor)) return [];
    return [{ kind: 'adjustment', resultMinor: result.amountMinor, operandsMinor: [base.amountMinor] }];
  });
}

/** Subtracts `change` from the payment above it. If either label is illegible, the result must be printed too. */
function matchChange(change: AmountField, preceding: AmountField[]): Equation[] {
  const isChangeLabelled = change.role === 'change';
  if (!isChangeLabelled && (change.rowAmountsMinor.length > 1 || (change.role ?? 'amount') !== 'amount')) return [];
  const payment = preceding
    .slice(isChangeLabelled ? -3 : -1)
    .findLast(({ role, amountMinor }) => isPaymentRole(role) && amountMinor > 0);
  const tendered = payment ?? preceding.slice(-1).find(({ role }) => role === null);
  if (!tendered) return [];

  const resultMinor = tendered.amountMinor - change.amountMinor;
  const isLabelled = payment !== undefined && isChangeLabelled && change.amountMinor > 0;
  const isPrinted = preceding
    .slice(-4)
    .some((field) => field.amountMinor === resultMinor && (payment ? isSummary(field) : isTotalRole(field.role)));
  if (resultMinor <= 0 || !(isPrinted || isLabelled)) return [];
  return [{ kind: 'change', resultMinor, operandsMinor: [tendered.amountMinor] }];
}

/** Adds the net amount and the tax in a row of a tax table, which may also print their sum. */
function matchTaxRow({ rowAmountsMinor }: AmountField): Equation[] {
  const [largest = 0, second = 0, third] = rowAmountsMinor.toSorted((a, b) => b - a);
  if (second === 0 || second === largest) return [];
  if (third !== undefined && second + third !== largest) return [];
  return [{ kind: 'taxRow', resultMinor: second + (third ?? largest), operandsMinor: [] }];
}

export function findEquations(fields: AmountField[]): Equation[] {
  return fields.flatMap((field, index) => {
    const preceding = fields.slice(Math.max(0, index - MAX_ITEM_COUNT), index);
    const totals = canBeResult(field, fields[index + 1])
      ? [...matchSum(field, preceding), ...matchAdjustments(field, preceding)]
      : [];
    return [...totals, ...matchChange(field, preceding), ...matchTaxRow(field)];
  });
}

/** Returns the last subtotal plus the taxes, fees and discounts directly below it, or null if there are none. */
export function computeExpectedTotal(fields: AmountField[]): number | null {
  const [subtotal, ...following] = fields.slice(fields.findLastIndex(({ role }) => role === 'subtotal'));
  if (subtotal?.role !== 'subtotal') return null;

  let totalMinor = subtotal.amountMinor;
  for (const field of following) {
    const [signedAmount] = listSignedAmounts(field);
    if (signedAmount === undefined || field.role === null || isSummary(field)) break;
    totalMinor += signedAmount;
  }
  return totalMinor === subtotal.amountMinor ? null : totalMinor;
}
