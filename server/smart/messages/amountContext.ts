import { BOUNDARY_KINDS, isKind, type MoneyToken, type Token } from './tokens';

/** The tokens near the amount. Those farther away, such as an e-mail's menu and footer, say nothing about it. */
export interface AmountContext {
  money: MoneyToken;
  before: Token[];
  /** The sentence or line that contains the amount. */
  sentence: Token[];
  after: Token[];
}

const MAX_CHARACTER_DISTANCE = 220;

export function getAmountContext(messageTokens: readonly Token[], money: MoneyToken): AmountContext {
  const tokens = messageTokens.filter(({ start }) => Math.abs(start - money.start) <= MAX_CHARACTER_DISTANCE);
  const startIndex = tokens.findLastIndex((token) => token.start < money.start && isKind(token, BOUNDARY_KINDS)) + 1;
  const boundaryIndex = tokens.findIndex((token) => token.start > money.start && isKind(token, BOUNDARY_KINDS));
  const endIndex = boundaryIndex < 0 ? tokens.length : boundaryIndex;
  return {
    money,
    before: tokens.slice(0, startIndex),
    sentence: tokens.slice(startIndex, endIndex),
    after: tokens.slice(endIndex),
  };
}
