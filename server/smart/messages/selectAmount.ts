import {
  DIRECTION_KINDS,
  hasKind,
  hasLabel,
  isFormattedAsMoney,
  isKind,
  listMoney,
  SECONDARY_KINDS,
  TOTAL_KINDS,
  TRANSACTION_KINDS,
  type MoneyToken,
  type Token,
  type TokenKind,
} from './tokens';

export interface AmountSelection {
  money: MoneyToken;
  isGuess: boolean;
}

const AMOUNT_LABELS: readonly TokenKind[] = [...TRANSACTION_KINDS, 'amount'];

/** Returns the numbers that can be the amount of a transaction. */
export function listCandidates(tokens: readonly Token[]): MoneyToken[] {
  return listMoney(tokens).filter(
    (money) =>
      !hasLabel(money, [...SECONDARY_KINDS, 'threshold']) && (isFormattedAsMoney(money) || money.label !== null)
  );
}

function isExplicitAmount(money: MoneyToken): boolean {
  return money.currency !== null || (/[.,]/.test(money.numberText) && (money.label ?? money.sign) !== null);
}

function findOrderTotal(tokens: readonly Token[], candidates: readonly MoneyToken[]): MoneyToken | undefined {
  const total =
    candidates.find((money) => money.label === 'grandTotal') ??
    candidates.findLast((money) => money.label === 'total' && isFormattedAsMoney(money)) ??
    candidates.find((money) => money.label === 'total');
  if (!total || hasKind(tokens, ['subtotal', 'grandTotal'])) return total;
  // After "debited 100.00", a total is the amount with its fees, or a balance.
  const [first] = candidates.filter(isExplicitAmount);
  return first && hasLabel(first, AMOUNT_LABELS) ? undefined : total;
}

/** Finds the line "Visa *1234 $16.72", with which a receipt without a total ends its items. */
function findCardCharge(tokens: readonly Token[]): MoneyToken | undefined {
  const content = tokens.filter((token) => !isKind(token, ['lineEnd', 'identifier']));
  const afterCardNumber = content.filter(
    (_, index) => isKind(content[index - 2], ['card']) && isKind(content[index - 1], ['reference'])
  );
  return listCandidates(afterCardNumber).find(isExplicitAmount);
}

/** Finds the fee in "a fee of $6.00 was debited", which is the transaction when a message has no other amount. */
export function findLoneFee(tokens: readonly Token[]): MoneyToken | undefined {
  if (!hasKind(tokens, DIRECTION_KINDS)) return undefined;
  return listMoney(tokens).find(({ label, currency }) => label === 'adjustment' && currency !== null);
}

/** Finds the change in "Balance -15.00. New balance 80.00". */
function findBalanceChange(tokens: readonly Token[]): MoneyToken | undefined {
  const [first, second] = listMoney(tokens).filter(({ label }) => label === 'balance');
  return first?.sign && second?.sign === null ? first : undefined;
}

/** True when `other` is as likely to be the amount as `money`. The same amount in another currency is a conversion. */
function isRival(money: MoneyToken, other: MoneyToken): boolean {
  if (other.numberText === money.numberText || other.currency?.currency !== money.currency?.currency) return false;
  if (hasLabel(other, [...TOTAL_KINDS, 'creditFlag'])) return false;
  return (money.label ?? money.sign) === null || hasLabel(other, AMOUNT_LABELS);
}

/** Selects the amount of the transaction among the numbers of one message. */
export function selectAmount(tokens: readonly Token[]): AmountSelection | null {
  const candidates = listCandidates(tokens);
  const total = findOrderTotal(tokens, candidates);
  if (total) return { money: total, isGuess: false };

  // Some carriers start every message with its price, "RM0.00".
  const explicitAmounts = candidates.filter(isExplicitAmount);
  const [money = explicitAmounts[0], ...others] = explicitAmounts.filter(({ numberText }) => /[1-9]/.test(numberText));
  const cardCharge = money?.label === null && hasKind(tokens, ['greeting']) ? findCardCharge(tokens) : undefined;
  if (cardCharge) return { money: cardCharge, isGuess: false };
  if (money) return { money, isGuess: others.some((other) => isRival(money, other)) };

  const fee = findLoneFee(tokens);
  const labeledNumber = candidates.find(({ label, sign }) => (label ?? sign) !== null);
  if (fee && !labeledNumber) return { money: fee, isGuess: false };
  const balanceChange = findBalanceChange(tokens);
  if (balanceChange && !labeledNumber) return { money: balanceChange, isGuess: !hasKind(tokens, TRANSACTION_KINDS) };

  const number = labeledNumber ?? candidates[0];
  if (!number || (number.sign === null && !hasKind(tokens, [...AMOUNT_LABELS, 'card']))) return null;
  return { money: number, isGuess: candidates.length > 1 || !hasLabel(number, [...DIRECTION_KINDS, 'amount']) };
}
