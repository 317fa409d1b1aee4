import { MAX_AMOUNT_MINOR } from '@/core/money/amount';

import type { BalanceRow, Transaction } from './transaction';

export interface BalanceCheck {
  /** 1 where a transaction raised the balance, and -1 where it lowered it. */
  signs: Map<Transaction, number>;
  /** Transactions between two balances whose difference they do not add up to. */
  mismatches: Transaction[];
}

/** The search tries both signs for each transaction between two balances. */
const MAX_GROUP_SIZE = 8;

function listSignSolutions(amountsMinor: readonly number[], changeMinor: number): number[][] {
  const [firstMinor, ...remaining] = amountsMinor;
  if (firstMinor === undefined) return changeMinor === 0 ? [[]] : [];
  return [1, -1].flatMap((sign) =>
    listSignSolutions(remaining, changeMinor - sign * firstMinor).map((signs) => [sign, ...signs])
  );
}

function checkOldestFirst(rows: readonly BalanceRow[]): BalanceCheck {
  const check: BalanceCheck = { signs: new Map(), mismatches: [] };
  let previousMinor: number | null = null;
  let group: Transaction[] = [];
  for (const { transaction, balanceMinor } of rows) {
    if (transaction) group.push(transaction);
    if (balanceMinor === null) continue;
    if (previousMinor !== null && group.length <= MAX_GROUP_SIZE) {
      const [signs, otherSigns] = listSignSolutions(
        group.map(({ amountMinor }) => amountMinor),
        balanceMinor - previousMinor
      );
      if (!signs) check.mismatches.push(...group);
      else if (!otherSigns) group.forEach((member, index) => check.signs.set(member, signs[index] ?? 0));
    }
    previousMinor = balanceMinor;
    group = [];
  }
  return check;
}

/** Compares amounts with the running balance, in the row order (oldest or newest first) that explains more of it. */
export function checkRunningBalance(rows: readonly BalanceRow[]): BalanceCheck {
  const oldestFirst = checkOldestFirst(rows);
  if (oldestFirst.mismatches.length === 0) return oldestFirst;
  const newestFirst = checkOldestFirst(rows.toReversed());
  return newestFirst.signs.size > oldestFirst.signs.size ? newestFirst : oldestFirst;
}

/** Includes a row's fee in its amount where the balance shows that the fee was charged separately. */
export function includeSeparateFees(rows: readonly BalanceRow[]): BalanceRow[] {
  return rows.map((row, index) => {
    const { transaction, balanceMinor } = row;
    if (!transaction?.feeMinor || balanceMinor === null) return row;
    const changesMinor = [rows[index - 1], rows[index + 1]].map((neighbor) =>
      Math.abs(balanceMinor - (neighbor?.balanceMinor ?? NaN))
    );
    const { amountMinor, feeMinor } = transaction;
    const provenMinor = [amountMinor, amountMinor + feeMinor, amountMinor - feeMinor].find(
      (candidateMinor) =>
        candidateMinor > 0 && candidateMinor <= MAX_AMOUNT_MINOR && changesMinor.includes(candidateMinor)
    );
    return { balanceMinor, transaction: { ...transaction, amountMinor: provenMinor ?? amountMinor } };
  });
}
